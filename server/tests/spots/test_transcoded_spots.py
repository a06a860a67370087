import errno
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from hereabouts.core.database import db
from hereabouts.media import transcoding
from hereabouts.spots.models import Spot, SpotStatus
from tests.support.clients import run_concurrently
from tests.support.media_files import generate_video
from tests.support.spots import get_spot_count, upload_file


@pytest.fixture(scope="module")
def hevc_content():
    return generate_video("-c:v libx265", size=(64, 48))


@pytest.fixture
def media_id(ana, hevc_content):
    return upload_file(ana, hevc_content).json["id"]


@pytest.fixture
def call_during_transcoding(monkeypatch):
    """Call a function from another thread after ffmpeg has run and before the job commits."""

    def register_function(function):
        write_video = transcoding.write_video

        def write_video_then_call(*arguments):
            video_path = write_video(*arguments)
            with ThreadPoolExecutor(1) as executor:
                executor.submit(function).result()
            return video_path

        monkeypatch.setattr(transcoding, "write_video", write_video_then_call)

    return register_function


def test_uploading_spot_is_private(ana, ben, client, post_spot, media_id):
    spot = post_spot(ana, mediaId=media_id)

    assert ana.get(f"/spots/{spot['id']}").json["status"] == "uploading"
    assert ben.get(f"/spots/{spot['id']}").status_code == 404
    assert client.get(spot["mediaUrl"]).status_code == 404


def test_uploading_spot_is_not_counted(ana, post_spot, media_id):
    post_spot(ana, mediaId=media_id)

    assert get_spot_count(ana) == 0


def test_job_makes_the_spot_live(ana, ben, post_spot, media_id, run_pending_jobs):
    spot = post_spot(ana, mediaId=media_id)

    run_pending_jobs()

    assert ben.get(f"/spots/{spot['id']}").json["status"] == "live"
    assert get_spot_count(ana) == 1


@pytest.mark.usefixtures("media_id")
def test_job_deletes_the_original(run_pending_jobs, settings):
    run_pending_jobs()

    suffixes = [path.suffix for path in settings.media_directory.glob("*/*/*")]
    assert sorted(suffixes) == [".jpg", ".mp4"]


def test_spot_posted_after_the_job_is_live_at_once(ana, post_spot, media_id, run_pending_jobs):
    run_pending_jobs()

    assert post_spot(ana, mediaId=media_id)["status"] == "live"


def test_spot_posted_during_the_job_becomes_live(
    ana, post_spot, media_id, run_pending_jobs, call_during_transcoding
):
    call_during_transcoding(lambda: post_spot(ana, mediaId=media_id))

    run_pending_jobs()

    assert get_spot_count(ana) == 1


def test_duplicate_jobs_count_the_spot_once(ana, post_spot, media_id, run_task):
    post_spot(ana, mediaId=media_id)

    run_concurrently([lambda: run_task("media.transcode_video", media_id)] * 3)
    run_concurrently([lambda: run_task("spots.apply_transcoding_result", media_id)] * 3)

    assert get_spot_count(ana) == 1


def test_spot_purged_during_the_job_leaves_nothing(
    ana,
    post_spot,
    media_id,
    run_task,
    run_pending_jobs,
    call_during_transcoding,
    count_stored_media,
):
    spot = post_spot(ana, mediaId=media_id)

    def delete_and_purge():
        assert ana.delete(f"/spots/{spot['id']}").status_code == 204
        run_task("media.purge_media", media_id)

    call_during_transcoding(delete_and_purge)
    run_pending_jobs()

    assert count_stored_media() == (0, 0)
    assert get_spot_count(ana) == 0


def test_spot_of_a_hidden_author_does_not_become_live(
    app, ana, post_spot, media_id, run_pending_jobs, hide_user
):
    post_spot(ana, mediaId=media_id)
    hide_user(ana)

    run_pending_jobs()

    with app.app_context():
        assert db.session.scalar(select(Spot.status)) is SpotStatus.DELETED


def test_failed_job_deletes_the_spot(
    ana, post_spot, media_id, run_pending_jobs, monkeypatch, count_stored_media
):
    spot = post_spot(ana, mediaId=media_id)
    monkeypatch.setattr(transcoding, "TRANSCODE_TIMEOUT_SEC", 0)

    run_pending_jobs()

    assert ana.get(f"/spots/{spot['id']}").status_code == 404
    assert count_stored_media() == (0, 0)


def test_failed_job_frees_the_key(ana, post_spot, media_id, run_pending_jobs, monkeypatch):
    key = str(uuid4())
    spot = post_spot(ana, mediaId=media_id, idempotencyKey=key)
    monkeypatch.setattr(transcoding, "TRANSCODE_TIMEOUT_SEC", 0)

    run_pending_jobs()

    assert post_spot(ana, idempotencyKey=key)["id"] != spot["id"]


def test_spot_posted_after_a_failed_job_is_refused(
    ana, build_spot_body, media_id, run_pending_jobs, monkeypatch
):
    monkeypatch.setattr(transcoding, "TRANSCODE_TIMEOUT_SEC", 0)
    run_pending_jobs()

    response = ana.post("/spots", json=build_spot_body(ana, mediaId=media_id))

    assert (response.status_code, response.json["code"]) == (422, "media_unreadable")


def test_job_resumes_after_a_storage_failure(
    ana, post_spot, media_id, run_pending_jobs, monkeypatch, integrations
):
    def fail_to_save(_key, _source):
        raise OSError(errno.ENOSPC, "No space left on device")

    post_spot(ana, mediaId=media_id)
    monkeypatch.setattr(integrations.media_storage, "save", fail_to_save)
    with pytest.raises(OSError, match="No space"):
        run_pending_jobs()
    monkeypatch.undo()

    run_pending_jobs()

    assert get_spot_count(ana) == 1
