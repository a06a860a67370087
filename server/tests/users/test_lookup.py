from uuid import uuid4

from tests.support.social import follow_user


def test_profile_tells_whether_the_viewer_follows(ana, ben):
    follow_user(ben, ana)

    assert ben.get(f"/users/{ana.id}").json["isFollowing"] is True
    assert ana.get(f"/users/{ben.id}").json["isFollowing"] is False


def test_profile_has_no_private_field(ana, ben):
    assert set(ben.get(f"/users/{ana.id}").json) == {
        *("id", "handle", "displayName", "bio", "photoUrl", "createdAt", "isFollowing"),
        *("spotCount", "followerCount", "followingCount"),
    }


def test_unknown_user_is_not_found(ana):
    response = ana.get(f"/users/{uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "user_not_found")


def test_account_without_a_profile_is_not_found(ana, sign_in):
    assert ana.get(f"/users/{sign_in('new@example.com').id}").status_code == 404
