from hereabouts.notifications.schemas import UNREAD_COUNT_MAX
from tests.support.moderation import report_subject
from tests.support.social import fetch_ids, fetch_items, send_comment, send_reaction


def get_unread_count(member):
    return member.get("/notifications").json["unreadCount"]


def test_comment_notification_has_what_the_list_shows(ana, ben, spot):
    send_comment(ben, spot, "Which trail is this?")

    [notification] = fetch_items(ana, "/notifications")

    assert notification == {
        "id": notification["id"],
        "createdAt": notification["createdAt"],
        "recipientId": ana.id,
        "actorId": ben.id,
        "actorHandle": "birdlines",
        "actorDisplayName": "Ben",
        "actorPhotoUrl": None,
        "type": "comment",
        "spotId": spot["id"],
        "spotThumbUrl": spot["thumbUrl"],
        "commentText": "Which trail is this?",
        "read": False,
    }


def test_notifications_are_listed_newest_first(ana, ben, spot):
    send_reaction(ben, spot, "like")
    send_comment(ben, spot, "First")
    send_comment(ben, spot, "Second")

    texts = [item["commentText"] for item in fetch_items(ana, "/notifications")]

    assert texts == ["Second", "First", None]


def test_one_like_notification_survives_unliking_and_switching(ana, ben, spot):
    send_reaction(ben, spot, "like")
    expected_items = fetch_items(ana, "/notifications")

    for value in [None, "like", "dislike"]:
        send_reaction(ben, spot, value)

    assert [item["type"] for item in expected_items] == ["like"]
    assert fetch_items(ana, "/notifications") == expected_items


def test_likes_of_other_actors_and_on_other_spots_notify(ana, ben, cara, spot, post_spot):
    send_reaction(ben, spot, "like")
    send_reaction(cara, spot, "like")
    send_reaction(ben, post_spot(ana), "like")

    assert get_unread_count(ana) == 3


def test_dislike_does_not_notify(ana, ben, spot):
    send_reaction(ben, spot, "dislike")

    assert fetch_ids(ana, "/notifications") == []


def test_own_actions_do_not_notify(ana, spot):
    assert send_reaction(ana, spot, "like").status_code == 200
    assert send_comment(ana, spot).status_code == 201

    assert fetch_ids(ana, "/notifications") == []


def test_only_the_named_notifications_become_read(ana, ben, spot):
    send_comment(ben, spot)
    send_comment(ben, spot)
    newest_id = fetch_ids(ana, "/notifications")[0]

    assert ana.post("/notifications/read", json={"ids": [newest_id]}).status_code == 204

    assert [item["read"] for item in fetch_items(ana, "/notifications")] == [True, False]
    assert get_unread_count(ana) == 1


def test_another_user_cannot_mark_a_notification_read(ana, ben, spot):
    send_comment(ben, spot)

    ben.post("/notifications/read", json={"ids": fetch_ids(ana, "/notifications")})

    assert get_unread_count(ana) == 1


def test_unread_count_stops_at_its_maximum(settings, ana, ben, spot):
    settings.rate_limit.comments = "1000/minute"
    for _ in range(UNREAD_COUNT_MAX + 1):
        send_comment(ben, spot)

    assert get_unread_count(ana) == UNREAD_COUNT_MAX


def test_deleting_a_comment_removes_its_notification(ana, ben, spot):
    comment = send_comment(ben, spot).json

    ben.delete(f"/comments/{comment['id']}")

    assert fetch_ids(ana, "/notifications") == []


def test_deleting_a_spot_removes_its_notifications(ana, ben, spot):
    send_reaction(ben, spot, "like")

    ana.delete(f"/spots/{spot['id']}")

    assert fetch_ids(ana, "/notifications") == []


def test_reporting_a_comment_hides_only_its_notification(ana, ben, spot):
    send_reaction(ben, spot, "like")

    report_subject(ana, "comment", send_comment(ben, spot).json["id"])

    assert [item["type"] for item in fetch_items(ana, "/notifications")] == ["like"]
    assert get_unread_count(ana) == 1
