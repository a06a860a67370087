import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from dev.databases import create_database_if_absent, drop_database
from dev.settings import DevelopmentSettings
from hereabouts.app import create_app
from hereabouts.core.database import Base, db

MEMBER_ROWS = """
    INSERT INTO accounts (id, email, created_at)
    VALUES (gen_random_uuid(), 'ana@example.com', now());
    INSERT INTO users (id, handle, display_name, name_lower, bio, spot_count, follower_count,
        following_count, notify_enabled, is_hidden, created_at)
    SELECT id, 'trail_ana', 'Ana', 'ana', '', 0, 0, 0, true, false, now() FROM accounts
"""
UNINDEXED_FOREIGN_KEYS = """
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND NOT EXISTS (
        SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
    )
"""


@pytest.fixture
def unmigrated_app(settings, integrations):
    url = f"{settings.database_url}_upgrade"
    create_database_if_absent(url)
    yield create_app(DevelopmentSettings(**dict(settings) | {"database_url": url}), integrations)
    drop_database(url)


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_every_foreign_key_has_an_index(app):
    with app.app_context():
        assert db.session.scalars(text(UNINDEXED_FOREIGN_KEYS)).all() == []


def test_upgrade_keeps_the_rows_of_the_first_revision(unmigrated_app):
    with unmigrated_app.app_context():
        flask_migrate.upgrade(revision="+1")
        with db.engine.begin() as connection:
            connection.execute(text(MEMBER_ROWS))

        flask_migrate.upgrade()

        assert db.session.scalar(text("SELECT handle FROM users")) == "trail_ana"
