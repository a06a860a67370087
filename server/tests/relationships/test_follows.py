from uuid import uuid4

from tests.support.social import fetch_ids, fetch_items, follow_user, get_follow_counts


def test_following_raises_both_counts(ana, ben):
    follow_user(ben, ana)

    assert get_follow_counts(ana) == {"followers": 1, "following": 0}
    assert get_follow_counts(ben) == {"followers": 0, "following": 1}


def test_repeated_follow_counts_once(ana, ben):
    follow_user(ben, ana)
    follow_user(ben, ana)

    assert get_follow_counts(ana)["followers"] == 1


def test_repeated_unfollow_lowers_both_counts_once(ana, ben, cara):
    follow_user(ben, ana)
    follow_user(cara, ana)

    statuses = [ben.delete(f"/users/{ana.id}/follow").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_follow_counts(ana)["followers"] == 1
    assert get_follow_counts(ben)["following"] == 0


def test_following_oneself_is_refused(ana):
    response = ana.post(f"/users/{ana.id}/follow")

    assert (response.status_code, response.json["code"]) == (422, "cannot_follow_self")


def test_following_an_unknown_user_is_not_found(ana):
    response = ana.post(f"/users/{uuid4()}/follow")

    assert (response.status_code, response.json["code"]) == (404, "user_not_found")


def test_follow_past_the_rate_limit_stores_nothing(settings, ana, ben, cara):
    settings.rate_limit.follows = "1/day"
    follow_user(ana, ben)

    response = ana.post(f"/users/{cara.id}/follow")

    assert (response.status_code, response.json["fields"]) == (429, {"limit": "follows"})
    assert fetch_ids(ana, f"/users/{ana.id}/following") == [ben.id]


def test_repeated_follow_does_not_use_the_rate_limit(settings, ana, ben):
    settings.rate_limit.follows = "1/day"
    follow_user(ana, ben)

    assert ana.post(f"/users/{ben.id}/follow").status_code == 204


def test_followers_are_listed_newest_first(ana, ben, cara):
    follow_user(ben, ana)
    follow_user(cara, ana)

    assert fetch_ids(ana, f"/users/{ana.id}/followers") == [cara.id, ben.id]


def test_list_tells_whom_the_viewer_follows(ana, ben, cara):
    follow_user(ana, ben)
    follow_user(ana, cara)
    follow_user(ben, cara)

    followees = fetch_items(ben, f"/users/{ana.id}/following")

    assert {user["id"]: user["isFollowing"] for user in followees} == {ben.id: False, cara.id: True}
