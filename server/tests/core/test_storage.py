"""The contract of `MediaStorage`, which both implementations must meet."""

import random
import signal
import subprocess
import sys
from io import BytesIO
from uuid import uuid4

import pytest
from flask import Flask

from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.storage import DirectoryStorage

CONTENT = bytes(range(256)) * 4

KILLED_SAVE_SCRIPT = """
import io, os, pathlib, signal, sys
from hereabouts.core.storage import DirectoryStorage

os.fsync = lambda _descriptor: os.kill(os.getpid(), signal.SIGKILL)
DirectoryStorage(pathlib.Path(sys.argv[1])).save(sys.argv[2], io.BytesIO(b"private"))
"""


class FailingStream(BytesIO):
    def read(self, size=-1):
        if self.tell():
            raise EOFError
        return super().read(10)


@pytest.fixture
def directory_storage(tmp_path):
    return DirectoryStorage(tmp_path)


@pytest.fixture(
    params=["directory_storage", pytest.param("object_storage", marks=pytest.mark.object_store)]
)
def storage(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def key(storage):
    key = f"ab/cd/{uuid4()}-video.mp4"
    storage.save(key, BytesIO(CONTENT))
    return key


@pytest.fixture
def file_client(storage):
    app = Flask(__name__)
    app.get("/<path:key>")(lambda key: storage.build_response(key, "video/mp4"))
    return app.test_client()


def read_file(storage, key):
    with storage.open(key) as file:
        return file.read()


@pytest.mark.parametrize("byte_count", [0, 1, 25_000_000])
def test_saved_file_replaces_the_previous_one(storage, key, byte_count):
    content = random.Random(1).randbytes(byte_count)

    storage.save(key, BytesIO(content))

    assert read_file(storage, key) == content


def test_interrupted_save_keeps_the_previous_file(storage, key):
    with pytest.raises((EOFError, DependencyError)):
        storage.save(key, FailingStream(b"x" * 100))

    assert read_file(storage, key) == CONTENT


def test_deletion_removes_the_file_of_a_killed_save(directory_storage, tmp_path):
    process = subprocess.run([sys.executable, "-c", KILLED_SAVE_SCRIPT, tmp_path, "exports/1.zip"])
    assert process.returncode == -signal.SIGKILL

    directory_storage.delete("exports/1.zip")

    assert list((tmp_path / "exports").iterdir()) == []


def test_deleted_file_cannot_be_opened(storage, key):
    storage.delete(key)

    with pytest.raises(FileNotFoundError):
        storage.open(key)


def test_deleting_an_absent_file_changes_nothing(storage, key):
    storage.delete(f"{key}.absent")

    assert read_file(storage, key) == CONTENT


def test_response_has_the_whole_file(file_client, key):
    response = file_client.get(key)

    assert (response.status_code, response.mimetype, response.data) == (200, "video/mp4", CONTENT)
    assert (response.content_length, response.accept_ranges) == (1024, "bytes")


def test_head_response_has_the_length_only(file_client, key):
    response = file_client.head(key)

    assert (response.status_code, response.content_length, response.data) == (200, 1024, b"")


@pytest.mark.parametrize(
    ("byte_range", "start", "stop"),
    [("0-1", 0, 2), ("1000-", 1000, 1024), ("-24", 1000, 1024), ("512-9999", 512, 1024)],
)
def test_response_has_the_requested_range(file_client, key, byte_range, start, stop):
    response = file_client.get(key, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.data) == (206, CONTENT[start:stop])
    assert response.headers["Content-Range"] == f"bytes {start}-{stop - 1}/1024"
    assert response.content_length == stop - start


@pytest.mark.parametrize("header", ["bytes=1024-", "bytes=9-2", "nonsense"])
def test_unsatisfiable_range_gets_416(file_client, key, header):
    assert file_client.get(key, headers={"Range": header}).status_code == 416


def test_range_of_another_version_gets_the_whole_file(file_client, key):
    response = file_client.get(key, headers={"Range": "bytes=0-1", "If-Range": '"other"'})

    assert (response.status_code, response.data) == (200, CONTENT)


def test_unchanged_file_gets_304(file_client, key):
    etag = file_client.head(key).headers["ETag"]

    response = file_client.get(key, headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


@pytest.mark.parametrize("headers", [{}, {"Range": "bytes=0-1"}], ids=["whole", "range"])
def test_absent_file_gets_404(file_client, headers):
    assert file_client.get("ab/cd/absent", headers=headers).status_code == 404
