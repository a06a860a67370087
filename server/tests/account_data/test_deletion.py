import pytest

from tests.support.clients import run_concurrently
from tests.support.members import ANA_EMAIL, delete_account


@pytest.mark.parametrize("handle", ["trail_ana", " @Trail_Ana "])
def test_own_handle_confirms_the_deletion(ana, handle):
    assert ana.delete("/me", json={"handle": handle}).status_code == 204


def test_another_handle_deletes_nothing(ana, ben, read_tables):
    expected_tables = read_tables()

    response = ana.delete("/me", json={"handle": "birdlines"})

    assert (response.status_code, response.json["code"]) == (422, "handle_mismatch")
    assert read_tables() == expected_tables


@pytest.mark.parametrize("options", [{}, {"json": {}}, {"json": []}, {"json": {"handle": 1}}])
def test_request_without_a_handle_is_refused(ana, options):
    assert ana.delete("/me", **options).json["code"] == "invalid_request"


def test_every_sign_in_ends_at_once(ana, sign_in):
    second_phone = sign_in(ANA_EMAIL)

    delete_account(ana)

    assert second_phone.get("/me").status_code == 401


def test_socket_is_disconnected(ana, open_socket):
    socket = open_socket({"token": ana.token})

    delete_account(ana)

    assert socket.wait_for_disconnection()


def test_handle_and_address_are_free_at_once(ana, create_member):
    delete_account(ana)

    assert create_member("trail_ana").id != ana.id


def test_job_keeps_the_new_account_with_the_same_handle_and_address(
    ana, ben, create_member, run_pending_jobs
):
    delete_account(ana)
    new_member = create_member("trail_ana")

    run_pending_jobs()

    assert new_member.get("/me").json["email"] == ANA_EMAIL
    assert ben.get("/handles/trail_ana").json == {"isAvailable": False}


def test_shared_link_keeps_answering_spot_removed(client, ana, spot, run_pending_jobs):
    delete_account(ana)
    run_pending_jobs()

    assert "Spot removed" in client.get(spot["shareUrl"]).text


def test_concurrent_requests_delete_once(ana):
    responses = run_concurrently([lambda: ana.delete("/me", json={"handle": "trail_ana"})] * 3)

    assert sorted(response.status_code for response in responses) == [204, 401, 401]
