from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from hereabouts.core.database import db
from hereabouts.media import uploads
from hereabouts.users.models import User
from tests.support.media_files import read_sample
from tests.support.spots import upload_file


@pytest.fixture
def expire_media(clock, run_task, run_pending_jobs):
    def expire(**elapsed_time):
        clock.advance(**elapsed_time)
        run_task("media.remove_expired_media")
        run_pending_jobs()

    return expire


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


def test_media_of_a_hidden_user_is_not_served(app, ana, client, post_spot):
    spot = post_spot(ana)
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(update(User).values(is_hidden=True))

    assert client.get(spot["mediaUrl"]).status_code == 404
    assert client.get(spot["thumbUrl"]).status_code == 404


def test_unattached_media_expires_after_24_hours(
    ana, upload_photo, expire_media, count_stored_media
):
    upload_photo(ana)

    expire_media(hours=23)
    assert count_stored_media() == (1, 2)
    expire_media(hours=1)
    assert count_stored_media() == (0, 0)


def test_attached_media_does_not_expire(
    ana, upload_photo, post_spot, expire_media, count_stored_media
):
    post_spot(ana)
    ana.patch("/me", json={"photoMediaId": upload_photo(ana)["id"]})

    expire_media(hours=25)

    assert count_stored_media() == (2, 4)


def test_spot_with_expired_media_is_refused(ana, build_spot_body, expire_media):
    body = build_spot_body(ana)
    expire_media(hours=25)

    response = ana.post("/spots", json=body)

    assert (response.status_code, response.json["code"]) == (404, "media_not_found")


def test_files_of_a_killed_request_expire(ana, monkeypatch, expire_media, count_stored_media):
    save_files = uploads.save_files

    def exit_after_saving(*arguments):
        save_files(*arguments)
        raise SystemExit

    monkeypatch.setattr(uploads, "save_files", exit_after_saving)
    with pytest.raises(SystemExit):
        upload_file(ana, read_sample("photo_progressive.jpg"))
    assert count_stored_media() == (1, 2)

    expire_media(hours=24)

    assert count_stored_media() == (0, 0)


def test_purge_can_run_twice(ana, upload_photo, run_task, count_stored_media):
    media_id = upload_photo(ana)["id"]

    run_task("media.purge_media", media_id)
    run_task("media.purge_media", media_id)

    assert count_stored_media() == (0, 0)


def test_upload_that_outlasts_its_account_stores_nothing(ana, monkeypatch, count_stored_media):
    process_file = uploads.process_file

    def delete_account_then_process(*arguments):
        with ThreadPoolExecutor(1) as executor:
            executor.submit(ana.delete, "/me", json={"handle": "trail_ana"}).result()
        return process_file(*arguments)

    monkeypatch.setattr(uploads, "process_file", delete_account_then_process)

    assert upload_file(ana, read_sample("photo_progressive.jpg")).status_code == 401
    assert count_stored_media() == (0, 0)
