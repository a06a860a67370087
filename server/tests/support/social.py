"""Helpers and fixtures for tests of follows, reactions, comments and lists."""

import pytest


def follow_user(member, followee):
    response = member.post(f"/users/{followee.id}/follow")
    assert response.status_code == 204, response.json


def block_user(member, blocked_member):
    response = member.post(f"/users/{blocked_member.id}/block")
    assert response.status_code == 204, response.json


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
