"""After the deletion job, nothing of the user remains and every other count is right."""

import os
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import text

from hereabouts.account_data import purge
from hereabouts.comments import service as comment_service
from hereabouts.core.database import commit_transaction, db
from tests.support.clients import run_concurrently
from tests.support.media_files import read_sample
from tests.support.members import delete_account
from tests.support.moderation import send_report
from tests.support.social import block_user, follow_user, send_comment, send_reaction
from tests.support.social_providers import build_credential
from tests.support.spots import upload_file

PURGE_TASK = "account_data.purge_account"
PRIVATE_TEXT = "private-text"
TIMEOUT_SEC = 30

KILLED_WORKER_SCRIPT = """
import os, signal, sys, uuid
from dev.app import create_app
from hereabouts.account_data import purge

def purge_media_and_die(media_id, purge_media=purge.purge_media):
    purge_media(media_id)
    os.kill(os.getpid(), signal.SIGKILL)

purge.purge_media = purge_media_and_die
with create_app().app_context():
    purge.purge_account(uuid.UUID(sys.argv[1]))
"""


class JobKilledError(Exception):
    pass


@pytest.fixture
def other_spots(ben, cara, post_spot):
    spots = [post_spot(ben), post_spot(cara), post_spot(ben)]
    follow_user(ben, cara)
    send_reaction(cara, spots[0], "like")
    send_comment(cara, spots[0])
    return spots


@pytest.fixture
def personal_values(
    client,
    ana,
    ben,
    cara,
    other_spots,
    create_member,
    provider_server,
    upload_photo,
    post_spot,
    run_moderation,
    run_pending_jobs,
):
    """Give `ana` rows in every table, and return the values that must not outlive her account."""
    client.post("/auth/social", json=build_credential("apple", sub=PRIVATE_TEXT))
    client.post("/auth/code", json={"email": "trail_ana@example.com"})
    photo_id = upload_photo(ana)["id"]
    ana.patch(
        "/me", json={"displayName": PRIVATE_TEXT, "bio": PRIVATE_TEXT, "photoMediaId": photo_id}
    )
    ana.post("/me/push-tokens", json={"token": PRIVATE_TEXT})
    spots = [post_spot(ana, caption=PRIVATE_TEXT, lat=12.345678, lng=98.765432) for _ in range(4)]
    for member in (ben, cara):
        follow_user(ana, member)
        follow_user(member, ana)
        send_reaction(member, spots[0], "like")
        send_comment(member, spots[0])
    for spot, value in zip(other_spots, ["like", "dislike", "like"], strict=True):
        send_reaction(ana, spot, value)
        comment_id = send_comment(ana, spot, PRIVATE_TEXT).json["id"]
    stranger = create_member("stranger")
    block_user(ana, stranger)
    block_user(stranger, ana)
    send_report(ana, "user", ben.id, note=PRIVATE_TEXT)
    send_report(ben, "user", ana.id, note=PRIVATE_TEXT)
    send_report(ben, "comment", comment_id, note=PRIVATE_TEXT)
    run_moderation("remove-spot", spots[3]["id"], "--note", PRIVATE_TEXT)
    ana.post("/me/export")
    run_pending_jobs()

    video_id = upload_file(ana, read_sample("video_hevc.mov")).json["id"]
    assert post_spot(ana, mediaId=video_id)["status"] == "uploading"
    media_ids = [photo_id, video_id, upload_photo(ana)["id"]]
    return [ana.id, "trail_ana", PRIVATE_TEXT, "12.345678", comment_id, *media_ids]


@pytest.fixture
def assert_purged(other_spots, list_stored_files, read_tables, find_wrong_counts):
    expected_files = list_stored_files()

    def check_traces(personal_values):
        tables = read_tables()
        traces = [
            (table_name, value)
            for table_name, rows in tables.items()
            for value in personal_values
            if value in str(rows)
        ]
        assert traces == []
        assert tables["email_codes"] == tables["pending_jobs"] == []
        assert list_stored_files() == expected_files
        assert find_wrong_counts() == []

    return check_traces


@pytest.fixture
def wait_for_blocked_query(app):
    statement = text(
        "SELECT count(*) FROM pg_stat_activity, pg_sleep(0.01) "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    def poll_activity():
        for _ in range(TIMEOUT_SEC * 100):
            with app.app_context():
                if db.session.scalar(statement):
                    return
        raise TimeoutError("no query waited for a lock")

    return poll_activity


def test_scan_finds_nothing_of_the_user(ana, assert_purged, personal_values, run_pending_jobs):
    delete_account(ana)
    run_pending_jobs()

    assert_purged(personal_values)


def test_other_users_keep_their_activity(ana, ben, other_spots, personal_values, run_pending_jobs):
    delete_account(ana)
    run_pending_jobs()

    spot = ben.get(f"/spots/{other_spots[0]['id']}").json
    user = ben.get("/me").json
    assert (spot["likeCount"], spot["commentCount"]) == (1, 1)
    assert (user["spotCount"], user["followerCount"], user["followingCount"]) == (2, 0, 1)


def test_reports_and_actions_survive(ana, personal_values, run_pending_jobs, read_tables):
    delete_account(ana)
    run_pending_jobs()

    tables = read_tables()
    assert [report.reason_code for report in tables["reports"]] == ["spam"] * 3
    assert [action.action_type for action in tables["moderation_actions"]] == ["remove_spot"]


def test_note_of_a_resolution_goes_with_the_reporter(
    ana, ben, run_moderation, run_pending_jobs, read_tables
):
    report_id = send_report(ana, "user", ben.id).json["id"]
    run_moderation("resolve-report", report_id, "no_violation", "--note", PRIVATE_TEXT)

    delete_account(ana)
    run_pending_jobs()

    assert [action.note for action in read_tables()["moderation_actions"]] == [""]


def test_moderator_deletion_leaves_nothing_of_the_user(
    assert_purged, personal_values, run_moderation, run_pending_jobs
):
    run_moderation("delete-user", "trail_ana", "--yes")
    run_pending_jobs()

    assert_purged(personal_values)


def test_job_resumes_after_sigkill(
    ana, assert_purged, personal_values, settings, run_pending_jobs, find_wrong_counts
):
    delete_account(ana)
    environment = os.environ | {
        name.upper(): str(getattr(settings, name))
        for name in ["database_url", "redis_key_prefix", "media_directory"]
    }
    worker = subprocess.run([sys.executable, "-c", KILLED_WORKER_SCRIPT, ana.id], env=environment)
    assert worker.returncode == -signal.SIGKILL
    assert find_wrong_counts() == []

    run_pending_jobs()

    assert_purged(personal_values)


def test_job_resumes_after_a_failure_in_every_batch(
    ana, assert_purged, personal_values, run_task, run_pending_jobs, find_wrong_counts, monkeypatch
):
    delete_account(ana)
    run_commits = []

    def fail_third_commit():
        """Let each run commit its initial wait and one batch."""
        run_commits.append(None)
        if len(run_commits) == 3:
            raise JobKilledError
        commit_transaction()

    monkeypatch.setattr(purge, "BATCH_SIZE", 2)
    monkeypatch.setattr(purge, "commit_transaction", fail_third_commit)
    failure_count = 0
    while True:
        run_commits.clear()
        try:
            run_task(PURGE_TASK, ana.id)
            break
        except JobKilledError:
            failure_count += 1
            assert find_wrong_counts() == []
    monkeypatch.setattr(purge, "commit_transaction", commit_transaction)
    run_pending_jobs()

    assert failure_count > 10
    assert_purged(personal_values)


def test_concurrent_runs_correct_each_count_once(
    ana, assert_purged, personal_values, run_task, run_pending_jobs, monkeypatch
):
    monkeypatch.setattr(purge, "BATCH_SIZE", 1)
    delete_account(ana)

    run_concurrently([lambda: run_task(PURGE_TASK, ana.id)] * 3)
    run_pending_jobs()

    assert_purged(personal_values)


def test_job_waits_for_a_comment_in_flight(
    ana, other_spots, assert_purged, run_pending_jobs, wait_for_blocked_query, monkeypatch
):
    is_inserted, may_commit = Event(), Event()

    def pause_request(*_arguments):
        is_inserted.set()
        may_commit.wait(TIMEOUT_SEC)

    monkeypatch.setattr(comment_service, "notify_spot_owner", pause_request)
    with ThreadPoolExecutor() as executor:
        request = executor.submit(send_comment, ana, other_spots[0])
        is_inserted.wait(TIMEOUT_SEC)
        delete_account(ana)
        job = executor.submit(run_pending_jobs)
        wait_for_blocked_query()
        may_commit.set()
        job.result()

    assert request.result().status_code == 201
    assert_purged([ana.id])


def test_writes_that_race_the_deletion_leave_nothing(
    ana, ben, cara, other_spots, assert_purged, post_spot, build_spot_body, run_pending_jobs
):
    own_spots = [post_spot(ana), post_spot(ana)]
    spot_body = build_spot_body(ana)

    responses = run_concurrently(
        [
            lambda: ana.delete("/me", json={"handle": "trail_ana"}),
            lambda: ana.post("/spots", json=spot_body),
            lambda: ana.delete(f"/spots/{own_spots[1]['id']}"),
            lambda: ana.post(f"/users/{ben.id}/follow"),
            lambda: ana.post("/me/export"),
            lambda: send_reaction(ana, other_spots[0], "like"),
            lambda: send_comment(ben, own_spots[0]),
            lambda: cara.post(f"/users/{ana.id}/follow"),
            lambda: send_report(cara, "user", ana.id),
        ]
    )
    run_pending_jobs()

    assert responses[0].status_code == 204
    assert max(response.status_code for response in responses) < 500
    assert_purged([ana.id])
