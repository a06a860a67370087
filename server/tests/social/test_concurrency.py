"""Simultaneous requests end without a 500 and with every count equal to its rows."""

from functools import partial
from itertools import permutations
from uuid import uuid4

import pytest

from tests.support.clients import run_concurrently
from tests.support.social import fetch_ids, follow_user, send_comment, send_reaction

ROUND_COUNT = 8


@pytest.fixture
def send_concurrently(find_wrong_counts):
    """Send the requests at once, assert that every count is right, and return the statuses."""

    def send_requests(requests):
        responses = run_concurrently(requests)
        assert find_wrong_counts() == []
        return {response.status_code for response in responses}

    return send_requests


def test_many_users_react_to_one_spot(ana, spot, create_members, send_concurrently):
    requests = [
        partial(send_reaction, member, spot, value)
        for member, value in zip(create_members(12), ["like", "like", "dislike"] * 4, strict=True)
    ]

    assert send_concurrently(requests) == {200}
    counts = ana.get(f"/spots/{spot['id']}").json
    assert (counts["likeCount"], counts["dislikeCount"]) == (8, 4)


def test_rapid_toggles_notify_once(ana, ben, spot, send_concurrently):
    requests = [partial(send_reaction, ben, spot, value) for value in ["like", "dislike", None] * 4]

    assert send_concurrently(requests) == {200}
    assert len(fetch_ids(ana, "/notifications")) == 1


def test_users_follow_each_other_at_once(create_members, send_concurrently):
    members = create_members(4)
    requests = [partial(a.post, f"/users/{b.id}/follow") for a, b in permutations(members, 2)]

    assert send_concurrently(requests) == {204}
    assert [member.get("/me").json["followerCount"] for member in members] == [3] * 4


def test_rapid_follow_and_unfollow(ana, ben, send_concurrently):
    path = f"/users/{ana.id}/follow"

    assert send_concurrently([partial(ben.post, path), partial(ben.delete, path)] * 6) == {204}


def test_no_follow_survives_a_simultaneous_block(ana, create_members, send_concurrently):
    for member in create_members(ROUND_COUNT):
        statuses = send_concurrently(
            [
                partial(member.post, f"/users/{ana.id}/follow"),
                partial(ana.post, f"/users/{member.id}/follow"),
                partial(ana.post, f"/users/{member.id}/block"),
            ]
        )
        assert statuses <= {204, 404}

    profile = ana.get("/me").json
    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


def test_users_block_each_other_at_once(ana, ben, send_concurrently):
    follow_user(ana, ben)
    follow_user(ben, ana)
    requests = [partial(a.post, f"/users/{b.id}/block") for a, b in permutations([ana, ben])]

    assert send_concurrently(requests) == {204}


def test_spot_deletion_during_comments_and_likes(ana, ben, cara, post_spot, send_concurrently):
    for _ in range(ROUND_COUNT):
        spot = post_spot(ana)
        comment = send_comment(ben, spot).json
        read_body = {"ids": fetch_ids(ana, "/notifications")}
        statuses = send_concurrently(
            [
                partial(send_comment, cara, spot),
                partial(send_comment, ana, spot),
                partial(send_reaction, ben, spot, "like"),
                partial(ben.delete, f"/comments/{comment['id']}"),
                partial(ana.post, "/notifications/read", json=read_body),
                partial(ana.delete, f"/spots/{spot['id']}"),
            ]
        )
        assert statuses <= {200, 201, 204, 404}

    assert fetch_ids(ana, "/notifications") == []


def test_author_and_owner_delete_one_comment_at_once(ana, ben, spot, send_concurrently):
    send_comment(ben, spot)
    path = f"/comments/{send_comment(ben, spot).json['id']}"

    statuses = send_concurrently([partial(ana.delete, path), partial(ben.delete, path)] * 3)

    assert statuses <= {204, 404}
    assert ana.get(f"/spots/{spot['id']}").json["commentCount"] == 1


def test_simultaneous_retries_create_one_comment(ben, spot, send_concurrently):
    request = partial(send_comment, ben, spot, idempotencyKey=str(uuid4()))

    assert send_concurrently([request] * 6) == {201}
    assert len(fetch_ids(ben, f"/spots/{spot['id']}/comments")) == 1


def test_user_hidden_after_authentication_cannot_write(ana, ben, spot, hide_user):
    hide_user(ben)

    assert send_reaction(ben, spot, "like").status_code == 401
    assert send_comment(ben, spot).status_code == 401
    assert ben.post(f"/users/{ana.id}/follow").status_code == 401
