"""The production entry point of the Celery worker and scheduler."""

from hereabouts.core.jobs import get_celery_app
from hereabouts.wsgi import app as flask_app

app = get_celery_app(flask_app)
