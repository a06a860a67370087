"""The production entry point of the Celery worker and scheduler."""

import logging

from celery.signals import setup_logging

from hereabouts.core.queues import get_celery_app
from hereabouts.wsgi import app as flask_app


@setup_logging.connect
def keep_logging_configuration(**_options: object) -> None:
    """Celery installs its own handlers, which log task arguments, unless this signal is handled."""
    # Its failure record repeats that of `TransactionalTask`.
    logging.getLogger("celery.app.trace").setLevel(logging.CRITICAL)


app = get_celery_app(flask_app)
