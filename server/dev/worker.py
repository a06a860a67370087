from dev.app import create_app
from dev.settings import STATE_DIRECTORY
from hereabouts.core.queues import get_celery_app

STATE_DIRECTORY.mkdir(parents=True, exist_ok=True)

app = get_celery_app(create_app())
app.conf.update(
    beat_schedule_filename=str(STATE_DIRECTORY / "scheduler"),
    worker_concurrency=2,
    # Forking after start-up is unsafe on macOS.
    worker_pool="threads",
)
