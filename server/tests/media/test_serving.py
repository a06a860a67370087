import pytest

from tests.support.media_files import read_sample
from tests.support.spots import upload_file


def test_range_request_returns_two_bytes(ana, client):
    media = upload_file(ana, read_sample("video_moov_at_end.mp4")).json

    response = client.get(media["mediaUrl"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.data)) == (206, 2)


def test_only_the_phone_may_cache_media(ana, client, upload_photo):
    cache_control = client.get(upload_photo(ana)["thumbUrl"]).cache_control

    assert cache_control.private
    assert not cache_control.public
    assert cache_control.max_age > 0


def test_account_without_a_profile_can_upload_its_photo(sign_in, client, upload_photo):
    media = upload_photo(sign_in("new@example.com"))

    assert client.get(media["mediaUrl"]).status_code == 200


@pytest.mark.parametrize("file_name", ["original", "video.mp4", "photo.jpg"])
def test_original_is_never_served(ana, client, file_name):
    media = upload_file(ana, read_sample("video_hevc.mov")).json

    assert client.get(f"/media/{media['id']}/{file_name}").status_code == 404


def test_media_of_a_hidden_user_is_not_served(ana, client, post_spot, hide_user):
    spot = post_spot(ana)
    hide_user(ana)

    assert client.get(spot["mediaUrl"]).status_code == 404
    assert client.get(spot["thumbUrl"]).status_code == 404
