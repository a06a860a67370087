"""The database session and the transaction boundary.

Services do not commit. A request commits when its status is below 400, and a job when it returns.
"""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import Any, ClassVar

from flask import Flask, Response
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Text,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase

from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.connections import open_connection
from hereabouts.settings import Settings

logger = logging.getLogger(__name__)

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [str(item) for item in members]),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(settings: Settings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def build_lock_key(name: str) -> ColumnElement[int]:
    return func.hashtextextended(name, 0)


def acquire_advisory_lock(name: str) -> None:
    """Wait for the lock `name` and hold it until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(build_lock_key(name))))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until the current transaction has committed.

    A `DependencyError` from it is only logged, since the change is stored by then.
    """
    db.session.info.setdefault("after_commit", []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop("after_commit", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except DependencyError as error:
            logger.warning("an action after the commit was skipped: %s", error)


def commit_successful_request(response: Response) -> Response:
    # Reads commit too, because psycopg drops its prepared statements on rollback.
    if response.status_code < 400:
        commit_transaction()
    return response


def configure_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "hide_parameters": True,
        # Each of an API worker's 8 threads keeps its connection and prepared statements.
        "pool_size": 8,
        "max_overflow": 8,
        "pool_timeout": 5,
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "do_connect", open_connection)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.after_request(commit_successful_request)
