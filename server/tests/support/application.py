"""Fixtures for the application, on its own database, Redis keys, SMTP port and media directory."""

import shutil
from datetime import timedelta
from uuid import uuid4

import flask_migrate
import pytest
from aiosmtpd.controller import Controller
from redis import Redis
from sqlalchemy import select, text

from benchmarks.support.services import find_free_port
from dev.databases import create_database_if_absent, drop_database, replace_database_name
from dev.inbox import InboxHandler
from dev.settings import DevelopmentSettings
from hereabouts.app import create_app
from hereabouts.core.database import Base, db
from hereabouts.core.integrations import Integrations
from hereabouts.core.models import PendingJob
from hereabouts.core.queues import get_celery_app
from hereabouts.core.storage import DirectoryStorage
from hereabouts.settings import RateLimits
from tests.support.clock import AdjustableClock


class InMemoryPushGateway:
    def __init__(self):
        self.tokens = []
        self.sends = []

    def register(self, token):
        self.tokens.append(token)

    def send(self, user_id, payload):
        self.sends.append((str(user_id), payload))


@pytest.fixture(scope="session")
def smtp_server():
    mails = []
    controller = Controller(InboxHandler(mails.append), hostname="127.0.0.1", port=find_free_port())
    controller.mails = mails
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def settings(smtp_server, tmp_path_factory):
    name = f"hereabouts_test_{uuid4().hex[:8]}"
    return DevelopmentSettings(
        database_url=replace_database_name(str(DevelopmentSettings().database_url), name),
        redis_key_prefix=name,
        public_base_url="https://hereabouts.example",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_url=f"smtp://127.0.0.1:{smtp_server.port}",
    )


@pytest.fixture(scope="session")
def integrations(settings):
    return Integrations(
        media_storage=DirectoryStorage(settings.media_directory),
        push_gateway=InMemoryPushGateway(),
        clock=AdjustableClock(),
    )


@pytest.fixture(scope="session")
def migrated_app(settings, integrations):
    create_database_if_absent(str(settings.database_url))
    app = create_app(settings, integrations)
    get_celery_app(app).loader.import_default_modules()
    with app.app_context():
        flask_migrate.upgrade()
        # No test restarts PostgreSQL, so commits need not wait for the disk.
        with db.engine.begin() as connection:
            name = db.engine.url.database
            connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        db.engine.dispose()
    yield app
    drop_database(str(settings.database_url))


@pytest.fixture
def app(migrated_app, settings, integrations, smtp_server):
    """The application. Everything except reference data is erased after the test."""
    yield migrated_app

    with migrated_app.app_context(), db.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if not table.info.get("is_reference_data"):
                connection.execute(table.delete())
    with Redis.from_url(str(settings.redis_url)) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()
    settings.rate_limit = RateLimits()
    smtp_server.mails.clear()
    integrations.push_gateway.tokens.clear()
    integrations.push_gateway.sends.clear()
    integrations.clock.offset = timedelta()


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def clock(app, integrations):
    return integrations.clock


@pytest.fixture
def inbox(app, smtp_server):
    return smtp_server.mails


@pytest.fixture
def push_gateway(app, integrations):
    return integrations.push_gateway


@pytest.fixture
def run_task(app):
    def apply_task(task_name, *arguments):
        get_celery_app(app).tasks[task_name].apply(arguments, throw=True)

    return apply_task


@pytest.fixture
def run_pending_jobs(app, run_task):
    """Run the committed jobs, and those that they enqueue, as the worker would."""

    def get_next_job():
        with app.app_context():
            return db.session.scalar(select(PendingJob).order_by(PendingJob.republish_at))

    def run_jobs():
        while job := get_next_job():
            run_task("core.run_job", str(job.id))

    return run_jobs
