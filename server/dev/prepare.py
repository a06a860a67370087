"""Create and migrate the development database, and seed it once."""

import argparse
import sys

import flask_migrate
from sqlalchemy import exists, select

from dev.app import create_app
from dev.databases import create_database_if_absent, drop_database, get_database_name
from dev.seed.run import seed_empty_database
from dev.settings import DevelopmentSettings
from hereabouts.core.database import db
from hereabouts.spots.models import Spot


def require_media_directory(settings: DevelopmentSettings) -> None:
    """Exit if the database's files are elsewhere, as when another clone seeded it."""
    if db.session.scalar(select(exists(Spot))) and not settings.media_directory.exists():
        name = get_database_name(str(settings.database_url))
        sys.exit(
            f"Database {name} has spots, but their media directory {settings.media_directory} "
            f"does not exist. Run `dropdb {name}`, or set DATABASE_URL to another database."
        )


def prepare_database(*, is_empty: bool) -> None:
    settings = DevelopmentSettings()
    if is_empty:
        drop_database(str(settings.database_url))
    create_database_if_absent(str(settings.database_url))
    with create_app(settings).app_context():
        flask_migrate.upgrade()
        require_media_directory(settings)
    if not is_empty:
        seed_empty_database(settings)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--empty", action="store_true", help="recreate it without seed data")
    prepare_database(is_empty=parser.parse_args().empty)
