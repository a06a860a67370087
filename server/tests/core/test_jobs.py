import json
from base64 import b64decode
from datetime import timedelta
from types import SimpleNamespace
from uuid import UUID

import pytest
from sqlalchemy import select

from hereabouts.core import jobs
from hereabouts.core.database import commit_transaction, db
from hereabouts.core.models import PendingJob
from hereabouts.core.queues import count_queued_messages, get_celery_app
from hereabouts.core.redis_client import get_redis


@pytest.fixture
def register_task(app, monkeypatch):
    def register_function(function):
        task = SimpleNamespace(run=function)
        monkeypatch.setitem(get_celery_app(app).tasks, "test.task", task)

    return register_function


def commit_job(app, task_name, *arguments):
    with app.app_context():
        jobs.enqueue_job(task_name, *arguments)
        commit_transaction()
        return str(db.session.scalar(select(PendingJob.id).limit(1)))


def get_queue_lengths(app):
    with app.app_context():
        return {name: count_queued_messages(name) for name in ("default", "slow")}


def purge_queues(app):
    get_celery_app(app).control.purge()


def test_slow_task_has_its_own_queue(app):
    commit_job(app, "media.transcode_video")

    assert get_queue_lengths(app) == {"default": 0, "slow": 1}


def test_every_slow_task_name_is_a_task(app):
    assert app.extensions["slow_task_names"] <= get_celery_app(app).tasks.keys()


@pytest.mark.parametrize(
    "task_name",
    [
        "core.republish_overdue_jobs",
        "auth.delete_expired_credentials",
        "media.remove_expired_media",
        "account_data.delete_expired_exports",
    ],
)
def test_maintenance_task_is_scheduled(app, task_name):
    celery_app = get_celery_app(app)

    assert celery_app.conf.beat_schedule[task_name]["task"] in celery_app.tasks


def test_arguments_do_not_reach_redis(app, settings):
    commit_job(app, "test.task", "ana@example.com")

    [message] = get_redis(app).lrange(f"{settings.redis_key_prefix}:celery:default", 0, -1)
    [job_id], _keyword_arguments, _options = json.loads(b64decode(json.loads(message)["body"]))
    assert UUID(job_id)
    assert b"ana@example.com" not in message


@pytest.mark.parametrize(
    ("task_name", "queue_name"),
    [
        ("notifications.send_push", "default"),
        ("media.purge_media", "default"),
        ("media.transcode_video", "slow"),
        ("account_data.build_export", "slow"),
    ],
)
def test_lost_job_is_published_again(app, clock, run_task, task_name, queue_name):
    commit_job(app, task_name)
    purge_queues(app)
    clock.advance(seconds=31)

    run_task("core.republish_overdue_jobs")

    assert get_queue_lengths(app) == {"default": 0, "slow": 0, queue_name: 1}


def test_job_is_not_published_again_into_a_long_queue(app, clock, run_task, monkeypatch):
    monkeypatch.setattr(jobs, "REPUBLISH_MAX_QUEUE_LENGTH", 3)
    for _ in range(3):
        commit_job(app, "test.task")
    clock.advance(hours=1)

    run_task("core.republish_overdue_jobs")

    assert get_queue_lengths(app)["default"] == 3


def test_delay_between_attempts_doubles_up_to_15_minutes():
    delays = [jobs.compute_republish_delay(count) for count in (1, 2, 3, 4, 5, 100_000)]

    assert delays == [timedelta(minutes=minutes) for minutes in (1, 2, 4, 8, 15, 15)]


def test_copy_of_a_finished_job_does_nothing(app, register_task, run_task):
    calls = []
    register_task(calls.append)
    job_id = commit_job(app, "test.task", 7)

    run_task("core.run_job", job_id)
    run_task("core.run_job", job_id)

    assert calls == ["7"]


def test_copy_of_a_running_job_does_nothing(app, register_task, run_task):
    job_id = commit_job(app, "test.task")
    calls = []

    def commit_and_run_copy():
        calls.append(job_id)
        commit_transaction()
        run_task("core.run_job", job_id)

    register_task(commit_and_run_copy)
    run_task("core.run_job", job_id)

    assert calls == [job_id]


def test_failed_job_can_run_again(app, register_task, run_task):
    job_id = commit_job(app, "test.task", 7)
    register_task(lambda _argument: 1 / 0)
    with pytest.raises(ZeroDivisionError):
        run_task("core.run_job", job_id)

    calls = []
    register_task(calls.append)
    run_task("core.run_job", job_id)

    assert calls == ["7"]
