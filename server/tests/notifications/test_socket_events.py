from hereabouts.notifications.push_gateway import SocketPushGateway
from tests.support.social import fetch_items, send_comment, send_reaction


def test_recipient_gets_the_notification_with_push_disabled(ana, ben, spot, open_socket):
    ana.patch("/me", json={"notifyEnabled": False})
    socket = open_socket({"token": ana.token})

    send_comment(ben, spot)

    assert socket.receive_event() == ("notification:new", fetch_items(ana, "/notifications")[0])


def test_owner_and_actor_get_only_the_counts_of_a_reaction(ana, ben, spot, open_socket):
    sockets = [open_socket({"token": member.token}) for member in (ana, ben)]

    send_reaction(ben, spot, "dislike")

    expected_event = ("reaction:update", {"spotId": spot["id"], "likeCount": 0, "dislikeCount": 1})
    assert [socket.receive_event() for socket in sockets] == [expected_event] * 2


def test_third_user_gets_no_event(ben, cara, spot, post_spot, open_socket):
    own_spot = post_spot(cara)
    socket = open_socket({"token": cara.token})

    send_reaction(ben, spot, "like")
    send_comment(ben, own_spot)

    _name, first_payload = socket.receive_event()
    assert first_payload["spotId"] == own_spot["id"]


def test_production_gateway_delivers_the_push_over_the_socket(
    ana, ben, spot, open_socket, push_gateway, run_pending_jobs, monkeypatch
):
    monkeypatch.setattr(push_gateway, "send", SocketPushGateway().send)
    send_comment(ben, spot)
    socket = open_socket({"token": ana.token})

    run_pending_jobs()

    assert socket.receive_event() == ("push:new", fetch_items(ana, "/notifications")[0])
