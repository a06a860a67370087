from dev.app import create_app
from hereabouts.core.queues import get_celery_app

app = get_celery_app(create_app())
app.conf.update(
    worker_concurrency=2,
    # Forking after start-up is unsafe on macOS.
    worker_pool="threads",
)
