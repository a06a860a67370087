import pytest

from tests.support.media_files import read_sample
from tests.support.spots import upload_file


def set_photo(member, media_id):
    return member.patch("/me", json={"photoMediaId": media_id})


@pytest.fixture
def photo_url(ana, upload_photo):
    return set_photo(ana, upload_photo(ana)["id"]).json["photoUrl"]


def test_photo_is_served(client, photo_url):
    assert client.get(photo_url).status_code == 200


def test_replaced_photo_is_no_longer_served(ana, client, photo_url, upload_photo):
    set_photo(ana, upload_photo(ana)["id"])

    assert client.get(photo_url).status_code == 404


def test_removed_photo_is_no_longer_served(ana, client, photo_url):
    set_photo(ana, None)

    assert client.get(photo_url).status_code == 404


def test_video_is_refused_as_a_photo(ana):
    video = upload_file(ana, read_sample("video_no_audio.mp4")).json

    assert set_photo(ana, video["id"]).json["fields"] == {"photoMediaId": "photo_required"}
