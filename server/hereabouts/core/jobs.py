"""Background jobs that survive the loss of Redis or of a worker.

`enqueue_job` writes a row in the caller's transaction and publishes it to Celery after the
commit. The row is deleted in the transaction in which the task succeeds. A periodic task publishes
overdue rows again, so a task can run more than once and must be idempotent.
"""

import logging
from collections.abc import Mapping
from datetime import timedelta
from typing import Any, cast
from uuid import UUID, uuid4

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from sqlalchemy import delete, select

from hereabouts.core.context import get_current_time
from hereabouts.core.database import commit_transaction, db, run_after_commit
from hereabouts.core.models import PendingJob
from hereabouts.settings import Settings

logger = logging.getLogger(__name__)

REPUBLISH_DELAY = timedelta(seconds=30)
REPUBLISH_MAX_DELAY = timedelta(hours=1)
REPUBLISH_BATCH_SIZE = 1000


def enqueue_job(task_name: str, *arguments: object) -> None:
    """Run the task after the commit. It receives each of `arguments` as a string."""
    job = PendingJob(
        id=uuid4(),
        task_name=task_name,
        arguments=[str(argument) for argument in arguments],
        republish_at=get_current_time() + REPUBLISH_DELAY,
    )
    db.session.add(job)
    run_after_commit(lambda: publish_job(job))


def publish_job(job: PendingJob) -> None:
    celery_app = get_celery_app(current_app)
    try:
        celery_app.send_task(job.task_name, job.arguments, task_id=str(job.id), retry=False)
    except OperationalError:
        logger.warning("job %s stays pending because the broker is unavailable", job.id)


def republish_overdue_jobs() -> None:
    now = get_current_time()
    overdue_jobs = db.session.scalars(
        select(PendingJob)
        .where(PendingJob.republish_at <= now)
        .order_by(PendingJob.republish_at)
        .limit(REPUBLISH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for job in overdue_jobs:
        job.attempt_count += 1
        job.republish_at = now + min(REPUBLISH_DELAY * job.attempt_count, REPUBLISH_MAX_DELAY)
        publish_job(job)


def get_celery_app(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def configure_jobs(
    app: Flask,
    settings: Settings,
    task_modules: list[str],
    periodic_task_intervals: Mapping[str, timedelta],
) -> None:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: Any, **keyword_arguments: Any) -> None:
            with app.app_context():
                self.run(*arguments, **keyword_arguments)
                db.session.execute(delete(PendingJob).filter_by(id=UUID(self.request.id)))
                commit_transaction()

    celery_app = Celery("hereabouts", task_cls=TransactionalTask, include=task_modules)
    celery_app.conf.update(
        broker_url=str(settings.redis_url),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": 1,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        beat_schedule={
            task_name: {"task": task_name, "schedule": interval}
            for task_name, interval in periodic_task_intervals.items()
        },
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    app.extensions["celery"] = celery_app
