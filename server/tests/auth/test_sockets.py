import pytest

from tests.support.social import send_comment


@pytest.mark.parametrize("auth", [None, {}, {"token": "wrong"}, {"token": ["list"]}, "text"])
def test_handshake_without_a_valid_token_is_refused(open_socket, auth):
    assert open_socket(auth).refusal == "unauthorized"


def test_handshake_with_a_revoked_token_is_refused(ana, open_socket):
    ana.delete("/auth/session")

    assert open_socket({"token": ana.token}).refusal == "unauthorized"


def test_handshake_before_profile_setup_is_refused(sign_in, open_socket):
    assert open_socket({"token": sign_in("new@example.com").token}).refusal == "profile_required"


def test_sign_out_disconnects_the_socket(ana, open_socket):
    socket = open_socket({"token": ana.token})

    ana.delete("/auth/session")

    assert socket.wait_for_disconnection()


def test_sign_out_keeps_the_socket_of_another_sign_in(ana, ben, spot, sign_in, open_socket):
    phone_socket = open_socket({"token": ana.token})
    tablet_socket = open_socket({"token": sign_in("trail_ana@example.com").token})

    ana.delete("/auth/session")
    assert phone_socket.wait_for_disconnection()
    send_comment(ben, spot)

    assert tablet_socket.receive_event()[0] == "notification:new"


def test_expiry_disconnects_the_socket(ana, open_socket, clock, run_task):
    socket = open_socket({"token": ana.token})

    clock.advance(days=181)
    run_task("auth.delete_expired_credentials")

    assert socket.wait_for_disconnection()
