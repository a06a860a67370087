"""Helpers and fixtures for tests of deletion, export, moderation and access control."""

import re

import pytest
from sqlalchemy import text

from hereabouts.core.database import Base, db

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


def send_report(member, subject_type, subject_id, **fields):
    body = {"subjectType": subject_type, "subjectId": subject_id, "reasonCode": "spam", **fields}
    return member.post("/reports", json=body)


def delete_account(member):
    response = member.delete("/me", json={"handle": member.get("/me").json["handle"]})
    assert response.status_code == 204, response.json


def read_latest_code(inbox):
    return re.search(r"\d{6}", inbox[-1]["body"])[0]


@pytest.fixture
def sign_in_by_code(client, inbox):
    """Sign in through the API and return the response of `POST /auth/verify`."""

    def sign_in(email):
        client.post("/auth/code", json={"email": email})
        return client.post("/auth/verify", json={"email": email, "code": read_latest_code(inbox)})

    return sign_in


@pytest.fixture
def run_moderation(app):
    """Run `flask moderation` with `arguments`, check the exit code and return the output."""

    def run(*arguments, exit_code=0, answer=None):
        result = app.test_cli_runner().invoke(
            args=["moderation", *arguments],
            input=answer,
            env={"MODERATOR": "mo"},
            catch_exceptions=False,
            color=True,
        )
        assert result.exit_code == exit_code, result.output
        return result.output

    return run


@pytest.fixture
def read_tables(app):
    """Return the rows of every table except reference data, by the table's name."""

    def read():
        with app.app_context():
            return {
                table.name: db.session.execute(table.select().order_by(*table.primary_key)).all()
                for table in Base.metadata.sorted_tables
                if not table.info.get("is_reference_data")
            }

    return read


@pytest.fixture
def list_stored_files(settings):
    return lambda: sorted(path for path in settings.media_directory.rglob("*") if path.is_file())


@pytest.fixture
def find_wrong_counts(app):
    """Return the id of each user and spot with a count that differs from its rows."""

    def find():
        with app.app_context():
            return db.session.scalars(text(WRONG_COUNTS_SQL)).all()

    return find
