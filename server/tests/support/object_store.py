"""A SeaweedFS server on the loopback interface. Its program `weed` must be on the PATH."""

import json
import shutil

import pytest
from botocore.exceptions import BotoCoreError, ClientError

from benchmarks.support.services import Service, find_free_port, wait_until
from hereabouts.core.object_storage import ObjectStorage
from hereabouts.settings import ObjectStoreSettings

CREDENTIALS = {"accessKey": "test-access-key", "secretKey": "test-secret-key"}


def build_store_settings(port, **overrides):
    return ObjectStoreSettings(
        **{
            "endpoint_url": f"http://127.0.0.1:{port}",
            "bucket": "media",
            "access_key_id": CREDENTIALS["accessKey"],
            "secret_access_key": CREDENTIALS["secretKey"],
            **overrides,
        }
    )


def create_writable_bucket(port):
    client = ObjectStorage(build_store_settings(port)).client
    try:
        if not client.list_buckets()["Buckets"]:
            client.create_bucket(Bucket="media")
        # A new master accepts one write, and delays later ones until it has run for 15 s.
        for _ in range(2):
            client.put_object(Bucket="media", Key="probe", Body=bytes(1024))
    except (BotoCoreError, ClientError):
        return False
    return True


@pytest.fixture(scope="session")
def object_store_port(tmp_path_factory):
    if shutil.which("weed") is None:
        pytest.fail("weed is not on the PATH; docs/operations.md says how to install SeaweedFS")
    directory = tmp_path_factory.mktemp("seaweedfs")
    identity = {"name": "test", "credentials": [CREDENTIALS], "actions": ["Admin"]}
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    ports = {
        f"{server}.port{protocol}": find_free_port()
        for server in ("master", "volume", "filer", "s3")
        for protocol in ("", ".grpc")
    }
    command = [
        *("weed", "server", "-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"),
        *("-master.telemetry=false", "-master.peers=none", "-master.volumeSizeLimitMB=512"),
        *("-s3", "-s3.config=s3.json", "-s3.port.iceberg=0"),
        *(f"-{name}={port}" for name, port in ports.items()),
    ]
    with Service(command, directory / "weed.log", ports["s3.port"], working_directory=directory):
        wait_until(lambda: create_writable_bucket(ports["s3.port"]))
        yield ports["s3.port"]


@pytest.fixture
def object_storage(object_store_port):
    return ObjectStorage(build_store_settings(object_store_port))
