import random

from hereabouts.core.pagination import PAGE_SIZE
from tests.support.moderation import report_subject
from tests.support.social import fetch_ids, fetch_items, follow_user, send_reaction


def test_feed_is_empty_without_follows(ben, spot):
    assert ben.get("/feed").json == {"items": [], "nextCursor": None}


def test_feed_has_only_the_followees_spots_newest_first(ana, ben, cara, post_spot):
    earlier_spot = post_spot(ana)
    follow_user(ben, ana)
    later_spot = post_spot(ana)
    post_spot(ben)
    post_spot(cara)

    assert fetch_ids(ben, "/feed") == [later_spot["id"], earlier_spot["id"]]


def test_unfollow_removes_the_spots(ana, ben, spot):
    follow_user(ben, ana)

    ben.delete(f"/users/{ana.id}/follow")

    assert fetch_ids(ben, "/feed") == []


def test_feed_shows_the_viewers_own_reaction(ana, ben, cara, spot):
    follow_user(ben, ana)
    send_reaction(cara, spot, "like")
    send_reaction(ben, spot, "dislike")

    [item] = fetch_items(ben, "/feed")

    assert (item["likeCount"], item["dislikeCount"], item["viewerReaction"]) == (1, 1, "dislike")


def test_feed_merges_more_followees_than_a_page_holds(ana, create_members, post_spot):
    followees = create_members(PAGE_SIZE + 3)
    for followee in followees:
        follow_user(ana, followee)
    authors = followees + followees[:1] * PAGE_SIZE
    random.Random(1).shuffle(authors)
    spot_ids = [post_spot(author)["id"] for author in authors]

    assert fetch_ids(ana, "/feed") == spot_ids[::-1]


def test_reported_spots_do_not_displace_older_ones(ana, ben, spot, create_members, post_spot):
    follow_user(ben, ana)
    for author in create_members(PAGE_SIZE + 1):
        follow_user(ben, author)
        report_subject(ben, "spot", post_spot(author)["id"])

    assert fetch_ids(ben, "/feed") == [spot["id"]]


def test_users_spots_are_listed_newest_first(ana, ben, post_spot):
    spot_ids = [post_spot(ana)["id"] for _ in range(2)]
    post_spot(ben)

    assert fetch_ids(ben, f"/users/{ana.id}/spots") == spot_ids[::-1]


def test_deleted_spot_leaves_the_feed_and_the_profile(ana, ben, spot):
    follow_user(ben, ana)

    ana.delete(f"/spots/{spot['id']}")

    assert fetch_ids(ben, "/feed") == fetch_ids(ben, f"/users/{ana.id}/spots") == []
