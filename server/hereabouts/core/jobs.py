"""Background jobs that survive the loss of Redis or of a worker.

`enqueue_job` writes a row in the caller's transaction and publishes the row's id to Celery after
the commit. The row is deleted in the transaction in which the task succeeds. A periodic task
publishes overdue rows again, so a task that was interrupted runs again and must be idempotent.
"""

import logging
import time
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import delete, func, select
from structlog.contextvars import bind_contextvars

from hereabouts.core.context import get_current_time
from hereabouts.core.database import build_lock_key, commit_transaction, db, run_after_commit
from hereabouts.core.models import PendingJob
from hereabouts.core.queues import (
    QUEUE_TIMEOUTS_SEC,
    SLOW_QUEUE,
    count_queued_messages,
    get_celery_app,
    get_queue_name,
    get_slow_task_names,
)
from hereabouts.core.redis_client import guard_redis_call

logger = logging.getLogger(__name__)

REPUBLISH_DELAY = timedelta(seconds=30)
REPUBLISH_MAX_DELAY = timedelta(minutes=15)
# Most overdue jobs of a longer queue are only waiting in it, and copies would add to the backlog.
REPUBLISH_MAX_QUEUE_LENGTH = 5000
# A task that ignores the exception raised at its timeout is killed this much later.
KILL_DELAY_SEC = 10


def enqueue_job(task_name: str, *arguments: object) -> None:
    """Run the task after the commit. It receives each of `arguments` as a string."""
    job = PendingJob(
        id=uuid4(),
        task_name=task_name,
        arguments=[str(argument) for argument in arguments],
        republish_at=get_current_time() + REPUBLISH_DELAY,
    )
    db.session.add(job)
    run_after_commit(partial(publish_job, job))


def publish_job(job: PendingJob) -> None:
    queue_name = get_queue_name(job.task_name)
    timeout_sec = QUEUE_TIMEOUTS_SEC[queue_name]
    with guard_redis_call():
        get_celery_app(current_app).send_task(
            "core.run_job",
            [str(job.id)],
            queue=queue_name,
            soft_time_limit=timeout_sec,
            time_limit=timeout_sec + KILL_DELAY_SEC,
            retry=False,
        )


def run_job(job_id: UUID) -> None:
    """Run the job unless it has succeeded or another worker is running it."""
    # The lock has its own connection because a task may commit. A killed worker releases it.
    with db.engine.begin() as lock_connection:
        lock_key = build_lock_key(f"job:{job_id}")
        if not lock_connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            return
        job = db.session.get(PendingJob, job_id)
        if job is None:
            return

        bind_contextvars(task=job.task_name, job_id=str(job_id), attempt=job.attempt_count + 1)
        start_time = time.perf_counter()
        get_celery_app(current_app).tasks[job.task_name].run(*job.arguments)
        db.session.execute(delete(PendingJob).filter_by(id=job_id))
        commit_transaction()
    duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
    logger.info("job succeeded", extra={"fields": {"duration_ms": duration_ms}})


def compute_republish_delay(attempt_count: int) -> timedelta:
    # The exponent is bounded because a job that always fails is never dropped.
    return min(REPUBLISH_DELAY * (1 << min(attempt_count, 10)), REPUBLISH_MAX_DELAY)


def republish_overdue_jobs() -> None:
    now = get_current_time()
    is_slow = PendingJob.task_name.in_(get_slow_task_names())
    for queue_name in QUEUE_TIMEOUTS_SEC:
        overdue_jobs = db.session.scalars(
            select(PendingJob)
            .where(PendingJob.republish_at <= now, is_slow == (queue_name == SLOW_QUEUE))
            .order_by(PendingJob.republish_at)
            .limit(max(0, REPUBLISH_MAX_QUEUE_LENGTH - count_queued_messages(queue_name)))
            .with_for_update(skip_locked=True)
        ).all()
        for job in overdue_jobs:
            job.attempt_count += 1
            job.republish_at = now + compute_republish_delay(job.attempt_count)
            run_after_commit(partial(publish_job, job))
