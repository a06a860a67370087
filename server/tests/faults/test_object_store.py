"""The application on an object store."""

import re
from dataclasses import replace
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import pytest

from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.object_storage import ObjectStorage
from tests.support.object_store import build_store_settings
from tests.support.spots import upload_file
from tests.support.tcp_proxy import TcpProxy

pytestmark = pytest.mark.object_store

VIDEO_PATH = Path(__file__).parents[1] / "media/samples/video_hevc.mov"


@pytest.fixture
def store_proxy(app, integrations, object_store_port):
    with TcpProxy(("127.0.0.1", object_store_port)) as proxy:
        storage = ObjectStorage(build_store_settings(proxy.port))
        app.extensions["integrations"] = replace(integrations, media_storage=storage)
        yield proxy


def test_video_is_transcoded_and_served(store_proxy, ana, post_spot, run_pending_jobs):
    spot = post_spot(ana, mediaId=upload_file(ana, VIDEO_PATH.read_bytes()).json["id"])
    run_pending_jobs()

    response = ana.get(spot["mediaUrl"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.data) == (206, b"ftyp")


def test_export_is_built_and_served(store_proxy, ana, post_spot, run_pending_jobs, inbox, client):
    photo = ana.get(post_spot(ana)["mediaUrl"]).data
    ana.post("/me/export")
    run_pending_jobs()

    link = re.search(r"https://\S+", inbox[-1]["body"])[0]
    archive = ZipFile(BytesIO(client.get(link).data))

    assert photo in map(archive.read, archive.namelist())


def test_upload_gets_503_until_the_store_returns(store_proxy, ana):
    store_proxy.state = "down"
    response = upload_file(ana, VIDEO_PATH.read_bytes())
    store_proxy.state = "up"

    assert response.status_code == 503
    assert upload_file(ana, VIDEO_PATH.read_bytes()).status_code == 201


def test_requests_stop_waiting_for_a_hanging_store(store_proxy, ana, upload_photo):
    url = upload_photo(ana)["thumbUrl"]
    store_proxy.state = "hanging"
    initial_count = store_proxy.connection_count

    statuses = [ana.get(url).status_code for _ in range(3)]

    assert (statuses, store_proxy.connection_count) == ([503] * 3, initial_count)


@pytest.mark.parametrize("overrides", [{"bucket": "absent"}, {"secret_access_key": "wrong"}])
def test_wrong_setting_is_not_reported_as_an_absent_file(object_store_port, overrides):
    storage = ObjectStorage(build_store_settings(object_store_port, **overrides))

    with pytest.raises(DependencyError):
        storage.open("probe")
