from concurrent.futures import ThreadPoolExecutor

import pytest

from hereabouts.media import uploads
from tests.support.media_files import read_sample
from tests.support.spots import upload_file


@pytest.fixture
def expire_media(clock, run_task, run_pending_jobs):
    def run_expiry(**elapsed_time):
        clock.advance(**elapsed_time)
        run_task("media.remove_expired_media")
        run_pending_jobs()

    return run_expiry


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
