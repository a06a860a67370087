"""The Celery application. Slow tasks have their own queue, so that they cannot delay a push."""

import logging
from collections.abc import Mapping, Set
from datetime import timedelta
from typing import Any, cast

from celery import Celery, Task
from flask import Flask, current_app
from kombu import Queue
from kombu.transport import virtual
from structlog.contextvars import bind_contextvars, clear_contextvars

from hereabouts.core.database import commit_transaction
from hereabouts.core.redis_client import REDIS_TIMEOUT_SEC, guard_redis_call
from hereabouts.settings import Settings

logger = logging.getLogger(__name__)

DEFAULT_QUEUE = "default"
SLOW_QUEUE = "slow"
QUEUE_TIMEOUTS_SEC = {DEFAULT_QUEUE: 120, SLOW_QUEUE: 3600}


def get_celery_app(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def get_slow_task_names() -> Set[str]:
    return cast(Set[str], current_app.extensions["slow_task_names"])


def get_queue_name(task_name: str) -> str:
    return SLOW_QUEUE if task_name in get_slow_task_names() else DEFAULT_QUEUE


def count_queued_messages(queue_name: str) -> int:
    with guard_redis_call(), get_celery_app(current_app).connection_for_read() as connection:
        channel = cast(virtual.Channel, connection.default_channel)
        return int(channel.queue_declare(queue_name).message_count)


def configure_queues(
    app: Flask,
    settings: Settings,
    task_modules: list[str],
    slow_task_names: Set[str],
    periodic_task_intervals: Mapping[str, timedelta],
) -> None:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: Any, **keyword_arguments: Any) -> None:
            bind_contextvars(task=self.name)
            try:
                with app.app_context():
                    self.run(*arguments, **keyword_arguments)
                    commit_transaction()
            except Exception:
                logger.exception("task failed")
                raise
            finally:
                clear_contextvars()

    celery_app = Celery("hereabouts", task_cls=TransactionalTask, include=task_modules)
    celery_app.conf.update(
        broker_url=str(settings.redis_url),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
            "socket_timeout": REDIS_TIMEOUT_SEC,
            "socket_keepalive": True,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        beat_schedule={
            # A run that no worker has started is superseded by the next one.
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for name, interval in periodic_task_intervals.items()
        },
        # The default scheduler writes its state to a file in the working directory.
        beat_scheduler="celery.beat:Scheduler",
        task_queues=[Queue(name, routing_key=name) for name in QUEUE_TIMEOUTS_SEC],
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_time_limit=QUEUE_TIMEOUTS_SEC[DEFAULT_QUEUE],
        worker_prefetch_multiplier=1,
    )
    app.extensions["celery"] = celery_app
    app.extensions["slow_task_names"] = slow_task_names
