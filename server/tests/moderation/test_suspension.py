import pytest

from tests.support.members import ANA_EMAIL, delete_account, read_latest_code
from tests.support.social import fetch_items, follow_user, send_comment


@pytest.fixture
def read_visible_content(client, ana, ben, spot, post_spot):
    """Return what `ben` and a visitor can see of `ana`, as a count or a flag for each path."""
    follow_user(ben, ana)
    follow_user(ana, ben)
    comments_path = f"/spots/{send_comment(ana, post_spot(ben)).json['spotId']}/comments"

    def read_paths():
        pins = ben.get("/spots", query_string={"geohashes": spot["geohash"][:3]}).json["items"]
        return {
            "pin": spot["id"] in [pin["id"] for pin in pins],
            "spot": ben.get(f"/spots/{spot['id']}").status_code == 200,
            "profile": ben.get(f"/users/{ana.id}").status_code == 200,
            "page": client.get(spot["shareUrl"]).status_code == 200,
            "media": client.get(spot["mediaUrl"]).status_code == 200,
            "feed": len(fetch_items(ben, "/feed")),
            "search": len(fetch_items(ben, "/users/search", q="trail")),
            "followers": len(fetch_items(ben, f"/users/{ben.id}/followers")),
            "comments": len(fetch_items(ben, comments_path)),
            "notifications": len(fetch_items(ben, "/notifications")),
        }

    assert all(read_paths().values())
    return read_paths


@pytest.fixture
def delete_suspended_account(client, inbox, ana, run_moderation):
    run_moderation("suspend-user", "trail_ana")

    def delete_on_web_page():
        client.post("/delete-account", data={"email": ANA_EMAIL})
        form = {"email": ANA_EMAIL, "code": read_latest_code(inbox)}
        assert "Account deleted" in client.post("/delete-account/confirm", data=form).text

    return delete_on_web_page


@pytest.mark.parametrize("template", ["@Trail_Ana ", "{id}", "Trail_Ana@example.com"])
def test_suspension_ends_the_sign_ins(ana, run_moderation, template):
    run_moderation("suspend-user", template.format(id=ana.id))

    assert ana.get("/me").status_code == 401


def test_suspension_disconnects_the_socket(ana, open_socket, run_moderation):
    socket = open_socket({"token": ana.token})

    run_moderation("suspend-user", "trail_ana")

    assert socket.wait_for_disconnection()


def test_suspension_hides_everything(read_visible_content, run_moderation):
    run_moderation("suspend-user", "trail_ana")

    assert not any(read_visible_content().values())


def test_deletion_hides_everything_before_its_job_runs(ana, read_visible_content):
    delete_account(ana)

    assert not any(read_visible_content().values())


def test_restore_shows_everything_again(read_visible_content, run_moderation, find_wrong_counts):
    run_moderation("suspend-user", "trail_ana")

    run_moderation("restore-user", "trail_ana")

    assert all(read_visible_content().values())
    assert find_wrong_counts() == []


def test_suspended_user_cannot_sign_in(ana, run_moderation, sign_in_by_code):
    run_moderation("suspend-user", "trail_ana")

    response = sign_in_by_code(ANA_EMAIL)

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_one_restore_ends_a_repeated_suspension(ana, run_moderation, sign_in_by_code):
    run_moderation("suspend-user", "trail_ana")
    run_moderation("suspend-user", "trail_ana")

    run_moderation("restore-user", "trail_ana")

    assert sign_in_by_code(ANA_EMAIL).json["user"]["id"] == ana.id


def test_suspended_user_keeps_the_handle(ana, ben, run_moderation):
    run_moderation("suspend-user", "trail_ana")

    assert ben.get("/handles/trail_ana").json == {"isAvailable": False}


def test_user_who_is_not_suspended_cannot_be_restored(ana, run_moderation):
    assert "is not suspended" in run_moderation("restore-user", "trail_ana", exit_code=1)


def test_suspension_survives_deletion_without_the_address(
    delete_suspended_account, run_pending_jobs, sign_in_by_code, read_tables
):
    delete_suspended_account()
    run_pending_jobs()

    assert sign_in_by_code(ANA_EMAIL).json["code"] == "account_suspended"
    assert "trail_ana" not in str(read_tables())


def test_address_of_a_deleted_account_can_be_restored(
    delete_suspended_account, run_pending_jobs, run_moderation, sign_in_by_code
):
    delete_suspended_account()
    run_pending_jobs()

    run_moderation("restore-user", ANA_EMAIL)

    assert sign_in_by_code(ANA_EMAIL).status_code == 200


def test_restore_does_not_show_an_account_that_is_being_deleted(
    ana, read_visible_content, delete_suspended_account, run_moderation
):
    delete_suspended_account()

    run_moderation("restore-user", ana.id)

    assert not any(read_visible_content().values())
