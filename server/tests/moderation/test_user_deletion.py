import pytest

from tests.support.members import ANA_EMAIL


@pytest.mark.parametrize(
    ("answer", "exit_code", "expected_status"), [("y", 0, 401), ("n", 1, 200), ("", 1, 200)]
)
def test_deletion_needs_confirmation(ana, run_moderation, answer, exit_code, expected_status):
    run_moderation("delete-user", ANA_EMAIL, answer=f"{answer}\n", exit_code=exit_code)

    assert ana.get("/me").status_code == expected_status


def test_confirmation_names_the_user(ana, run_moderation):
    output = run_moderation("delete-user", ANA_EMAIL, answer="n\n", exit_code=1)

    assert f"@trail_ana {ana.id}" in output


def test_deletion_is_recorded_without_the_user(ana, run_moderation, run_pending_jobs):
    run_moderation("delete-user", "trail_ana", "--yes", "--note", "Under 13")
    run_pending_jobs()

    columns = run_moderation("list-actions").strip().split("\t")

    assert columns[1:] == ["mo", "delete_user", "-", "-", "Under 13"]


def test_account_without_a_profile_is_deleted(
    sign_in, run_moderation, run_pending_jobs, read_tables
):
    sign_in("new@example.com")

    run_moderation("delete-user", "new@example.com", "--yes")
    run_pending_jobs()

    assert read_tables()["accounts"] == []


def test_address_of_a_suspended_user_stays_refused(
    ana, run_moderation, run_pending_jobs, sign_in_by_code
):
    run_moderation("suspend-user", "trail_ana")

    run_moderation("delete-user", "trail_ana", "--yes")
    run_pending_jobs()

    assert sign_in_by_code(ANA_EMAIL).json["code"] == "account_suspended"
