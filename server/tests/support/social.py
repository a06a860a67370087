"""Helpers and fixtures for tests of follows, reactions, comments and lists."""

import pytest
from sqlalchemy import event, update

from hereabouts.core.database import db
from hereabouts.users.models import User


def follow(member, followee):
    response = member.post(f"/users/{followee.id}/follow")
    assert response.status_code == 204, response.json


def block(member, blocked_member):
    response = member.post(f"/users/{blocked_member.id}/block")
    assert response.status_code == 204, response.json


def report(member, subject_type, subject_id):
    body = {"subjectType": subject_type, "subjectId": subject_id, "reasonCode": "spam"}
    response = member.post("/reports", json=body)
    assert response.status_code == 201, response.json


def send_reaction(member, spot, value):
    return member.post(f"/spots/{spot['id']}/reaction", json={"value": value})


def send_comment(member, spot, text="Nice light.", **fields):
    return member.post(f"/spots/{spot['id']}/comments", json={"text": text, **fields})


def fetch_items(member, path, cursor=None, **query):
    """Return the items of every page, starting at `cursor`."""
    items = []
    while True:
        response = member.get(path, query_string={**query, "cursor": cursor})
        assert response.status_code == 200, response.json
        items += response.json["items"]
        cursor = response.json["nextCursor"]
        if cursor is None:
            return items


def fetch_ids(member, path, cursor=None, **query):
    return [item["id"] for item in fetch_items(member, path, cursor, **query)]


def get_follow_counts(member):
    user = member.get("/me").json
    return {"followers": user["followerCount"], "following": user["followingCount"]}


@pytest.fixture
def cara(create_member):
    return create_member("cara_v", displayName="Cara")


@pytest.fixture
def spot(ana, post_spot):
    """A spot of `ana`."""
    return post_spot(ana)


@pytest.fixture
def create_members(create_member):
    return lambda count: [create_member(f"member_{index:02}") for index in range(count)]


@pytest.fixture
def hide_user(app):
    """Set only `is_hidden`, which suspension and account deletion both do first."""

    def hide(member):
        with app.app_context(), db.engine.begin() as connection:
            connection.execute(update(User).filter_by(id=member.id).values(is_hidden=True))

    return hide


@pytest.fixture
def count_queries(app):
    """Return the number of SQL statements that a call of `function` executes."""
    with app.app_context():
        engine = db.engine

    def count(function):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        try:
            function()
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count
