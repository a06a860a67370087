"""Fixtures that read or change the database directly."""

import pytest
from sqlalchemy import event, text, update

from hereabouts.core.database import Base, db
from hereabouts.users.models import User

WRONG_COUNTS_SQL = """
    SELECT id FROM users
    WHERE spot_count <>
          (SELECT count(*) FROM spots WHERE author_id = users.id AND status <> 'uploading')
       OR follower_count <> (SELECT count(*) FROM follows WHERE followee_id = users.id)
       OR following_count <> (SELECT count(*) FROM follows WHERE follower_id = users.id)
    UNION ALL
    SELECT id FROM spots
    WHERE like_count <> (SELECT count(*) FROM reactions WHERE spot_id = spots.id AND value = 'like')
       OR dislike_count <>
          (SELECT count(*) FROM reactions WHERE spot_id = spots.id AND value = 'dislike')
       OR comment_count <> (SELECT count(*) FROM comments WHERE spot_id = spots.id)
"""


@pytest.fixture
def read_tables(app):
    """Return the rows of every table except reference data, by the table's name."""

    def read_rows():
        with app.app_context():
            return {
                table.name: db.session.execute(table.select().order_by(*table.primary_key)).all()
                for table in Base.metadata.sorted_tables
                if not table.info.get("is_reference_data")
            }

    return read_rows


@pytest.fixture
def find_wrong_counts(app):
    """Return the id of each user and spot with a count that differs from its rows."""

    def fetch_ids():
        with app.app_context():
            return db.session.scalars(text(WRONG_COUNTS_SQL)).all()

    return fetch_ids


@pytest.fixture
def count_queries(app):
    """Return the number of SQL statements that a call of `function` executes."""
    with app.app_context():
        engine = db.engine

    def count_statements(function):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        try:
            function()
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_statements


@pytest.fixture
def update_rows(app):
    def update_all(model, **values):
        with app.app_context(), db.engine.begin() as connection:
            connection.execute(update(model).values(**values))

    return update_all


@pytest.fixture
def hide_user(app):
    """Set only `is_hidden`, which suspension and account deletion both do first."""

    def set_hidden(member):
        with app.app_context(), db.engine.begin() as connection:
            connection.execute(update(User).filter_by(id=member.id).values(is_hidden=True))

    return set_hidden
