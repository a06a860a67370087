from uuid import uuid4

import pytest

from tests.support.social import (
    block_user,
    fetch_ids,
    follow_user,
    get_follow_counts,
    send_comment,
    send_reaction,
)


@pytest.fixture(params=["ana blocks ben", "ben blocks ana"])
def add_block(request, ana, ben):
    """Every effect of a block must hold whichever side made it."""
    pair = (ana, ben) if request.param == "ana blocks ben" else (ben, ana)
    return lambda: block_user(*pair)


def test_block_removes_follows_in_both_directions(ana, ben, add_block):
    follow_user(ana, ben)
    follow_user(ben, ana)

    add_block()

    assert get_follow_counts(ana) == get_follow_counts(ben) == {"followers": 0, "following": 0}


def test_profile_and_its_lists_are_not_found(ana, ben, add_block):
    add_block()

    suffixes = ["", "/spots", "/followers", "/following"]
    assert [ben.get(f"/users/{ana.id}{suffix}").status_code for suffix in suffixes] == [404] * 4


def test_spot_and_its_comments_are_not_found(ben, spot, add_block):
    add_block()

    assert ben.get(f"/spots/{spot['id']}").status_code == 404
    assert ben.get(f"/spots/{spot['id']}/comments").status_code == 404


def test_follow_reaction_and_comment_are_refused(ana, ben, spot, add_block):
    add_block()

    assert ben.post(f"/users/{ana.id}/follow").status_code == 404
    assert send_reaction(ben, spot, "like").status_code == 404
    assert send_comment(ben, spot).status_code == 404


def test_user_leaves_search(ben, add_block):
    add_block()

    assert fetch_ids(ben, "/users/search", q="trail") == []
    assert fetch_ids(ben, "/users/search", q="ana") == []


def test_spots_leave_the_feed(ana, ben, spot, add_block):
    follow_user(ben, ana)

    add_block()

    assert fetch_ids(ben, "/feed") == []


def test_user_leaves_the_lists_of_a_third_user(ana, ben, cara, add_block):
    follow_user(ana, cara)
    follow_user(cara, ana)

    add_block()

    assert fetch_ids(ben, f"/users/{cara.id}/followers") == []
    assert fetch_ids(ben, f"/users/{cara.id}/following") == []


def test_comment_on_a_third_users_spot_disappears_only_for_the_other_side(
    ana, ben, cara, post_spot, add_block
):
    spot = post_spot(cara)
    comment = send_comment(ana, spot).json

    add_block()

    assert fetch_ids(ben, f"/spots/{spot['id']}/comments") == []
    assert fetch_ids(cara, f"/spots/{spot['id']}/comments") == [comment["id"]]


def test_notifications_disappear_and_are_not_counted(ana, ben, spot, add_block):
    send_reaction(ben, spot, "like")

    add_block()

    assert ana.get("/notifications").json == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_pending_push_is_not_sent(ben, spot, add_block, push_gateway, run_pending_jobs):
    send_comment(ben, spot)

    add_block()
    run_pending_jobs()

    assert push_gateway.sends == []


def test_author_can_still_delete_a_comment(ben, spot, add_block):
    comment = send_comment(ben, spot).json

    add_block()

    assert ben.delete(f"/comments/{comment['id']}").status_code == 204


def test_blocked_list_has_only_the_viewers_blocks_newest_first(ana, ben, cara):
    block_user(ana, ben)
    block_user(ana, cara)
    block_user(ana, ben)

    assert fetch_ids(ana, "/me/blocks") == [cara.id, ben.id]
    assert fetch_ids(ben, "/me/blocks") == []


def test_unblock_restores_visibility_but_not_follows(ana, ben):
    follow_user(ana, ben)
    block_user(ana, ben)

    assert ana.delete(f"/users/{ben.id}/block").status_code == 204

    assert ana.get(f"/users/{ben.id}").json["isFollowing"] is False


def test_unblock_leaves_the_other_sides_block(ana, ben):
    block_user(ana, ben)
    block_user(ben, ana)

    ben.delete(f"/users/{ana.id}/block")

    assert ben.get(f"/users/{ana.id}").status_code == 404


def test_blocking_oneself_is_refused(ana):
    response = ana.post(f"/users/{ana.id}/block")

    assert (response.status_code, response.json["code"]) == (422, "cannot_block_self")


def test_blocking_an_unknown_user_is_not_found(ana):
    assert ana.post(f"/users/{uuid4()}/block").status_code == 404
