"""Create and migrate the development database, and seed it once."""

import argparse

import flask_migrate

from dev.app import create_app
from dev.databases import create_database_if_absent, drop_database
from dev.seed.run import seed_empty_database
from dev.settings import DevelopmentSettings


def prepare_database(*, is_empty: bool) -> None:
    settings = DevelopmentSettings()
    if is_empty:
        drop_database(str(settings.database_url))
    create_database_if_absent(str(settings.database_url))
    with create_app(settings).app_context():
        flask_migrate.upgrade()
    if not is_empty:
        seed_empty_database(settings)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--empty", action="store_true", help="recreate it without seed data")
    prepare_database(is_empty=parser.parse_args().empty)
