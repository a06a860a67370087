import pytest

from tests.support.members import delete_account
from tests.support.moderation import send_report
from tests.support.social import fetch_items, send_comment

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def list_outcomes(member):
    return [report["outcome"] for report in fetch_items(member, "/me/reports")]


def list_first_columns(output):
    return [line.split("\t")[0] for line in output.splitlines()]


def test_pending_and_resolved_reports_are_listed_apart(ana, ben, cara, run_moderation):
    report_ids = [
        send_report(reporter, "user", subject.id).json["id"]
        for reporter, subject in [(ben, ana), (cara, ana), (ana, ben)]
    ]

    run_moderation("resolve-report", report_ids[1], "no_violation")

    assert list_first_columns(run_moderation("list-reports")) == [report_ids[0], report_ids[2]]
    assert list_first_columns(run_moderation("list-reports", "--resolved")) == [report_ids[1]]


def test_report_of_a_comment_shows_its_text_and_its_spot(ana, ben, spot, run_moderation):
    comment = send_comment(ben, spot, "¡Fuera! 👎").json
    report = send_report(ana, "comment", comment["id"]).json

    output = run_moderation("show-report", report["id"])

    assert "¡Fuera! 👎" in output
    assert spot["shareUrl"] in output


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("a\x1b[2Jb", r"a\x1b[2Jb"),
        ("a\x9b2Jb", r"a\x9b2Jb"),
        ("a\r\nOutcome: ok", r"a\r\nOutcome: ok"),
        ("a\u202eb", r"a\u202eb"),
    ],
)
def test_control_characters_are_printed_escaped(ana, ben, run_moderation, text, expected_text):
    ana.patch("/me", json={"bio": text})
    report = send_report(ben, "user", ana.id, note=text).json

    assert run_moderation("show-report", report["id"]).count(expected_text) == 2


@pytest.mark.parametrize(
    "template", ["{id}", "{shareUrl}", " {shareUrl}?from=chat.", "hereabouts://s/{id}"]
)
def test_spot_is_removed_by_id_or_link(client, spot, run_moderation, template):
    run_moderation("remove-spot", template.format(**spot))

    assert client.get(spot["shareUrl"]).status_code == 410
    assert client.get(spot["mediaUrl"]).status_code == 404


def test_removing_a_comment_corrects_the_count(ana, ben, spot, run_moderation):
    run_moderation("remove-comment", send_comment(ben, spot).json["id"])

    assert ana.get(f"/spots/{spot['id']}").json["commentCount"] == 0


def test_removal_resolves_every_report_of_the_content(ben, cara, spot, run_moderation):
    send_report(ben, "spot", spot["id"])
    send_report(cara, "spot", spot["id"])

    run_moderation("remove-spot", spot["id"])

    assert list_outcomes(ben) == list_outcomes(cara) == ["content_removed"]


@pytest.mark.parametrize(
    ("outcome", "expected_spot_status", "expected_author_status"),
    [("no_violation", 200, 200), ("content_removed", 410, 200), ("user_suspended", 410, 401)],
)
def test_resolution_performs_its_outcome(
    client, ana, ben, spot, run_moderation, outcome, expected_spot_status, expected_author_status
):
    run_moderation("resolve-report", send_report(ben, "spot", spot["id"]).json["id"], outcome)

    assert list_outcomes(ben) == [outcome]
    assert client.get(spot["shareUrl"]).status_code == expected_spot_status
    assert ana.get("/me").status_code == expected_author_status


def test_report_of_content_that_its_author_deleted_can_be_resolved(ana, ben, spot, run_moderation):
    report = send_report(ben, "spot", spot["id"]).json
    ana.delete(f"/spots/{spot['id']}")

    run_moderation("resolve-report", report["id"], "content_removed")

    assert list_outcomes(ben) == ["content_removed"]


def test_report_of_a_deleted_account_can_be_read(ana, ben, run_moderation, run_pending_jobs):
    report = send_report(ben, "user", ana.id).json
    delete_account(ana)
    run_pending_jobs()

    assert "(deleted)" in run_moderation("show-report", report["id"])


def test_report_of_a_user_cannot_end_in_content_removed(ana, ben, run_moderation):
    report = send_report(ben, "user", ana.id).json

    run_moderation("resolve-report", report["id"], "content_removed", exit_code=1)

    assert list_outcomes(ben) == ["pending"]


def test_report_is_resolved_only_once(ana, ben, run_moderation):
    report = send_report(ben, "user", ana.id).json
    run_moderation("resolve-report", report["id"], "no_violation")

    output = run_moderation("resolve-report", report["id"], "user_suspended", exit_code=1)

    assert "already no_violation" in output


def test_every_action_is_recorded(ana, ben, spot, run_moderation):
    comment = send_comment(ana, spot).json
    report = send_report(ben, "user", ana.id).json
    run_moderation("resolve-report", report["id"], "no_violation")
    run_moderation("remove-comment", comment["id"])
    run_moderation("remove-spot", spot["id"], "--note", "Shows a home")
    run_moderation("suspend-user", "trail_ana")
    run_moderation("restore-user", "trail_ana", "--moderator", "lee")

    lines = run_moderation("list-actions").splitlines()

    assert [line.split("\t")[1:] for line in lines] == [
        ["lee", "restore_user", ana.id, "@trail_ana", "-"],
        ["mo", "suspend_user", ana.id, "@trail_ana", "-"],
        ["mo", "remove_spot", spot["id"], "@trail_ana", "Shows a home"],
        ["mo", "remove_comment", comment["id"], "@trail_ana", "-"],
        ["mo", "resolve_report", report["id"], "@trail_ana", "-"],
    ]


@pytest.mark.parametrize(
    "arguments",
    [
        ["show-report", UNKNOWN_ID],
        ["resolve-report", UNKNOWN_ID, "no_violation"],
        ["remove-spot", UNKNOWN_ID],
        ["remove-comment", UNKNOWN_ID],
        ["suspend-user", UNKNOWN_ID],
        ["suspend-user", "nobody"],
        ["restore-user", "nobody"],
        ["delete-user", "nobody"],
        ["delete-user", UNKNOWN_ID, "--yes"],
    ],
    ids=" ".join,
)
def test_unknown_target_fails_and_records_nothing(run_moderation, arguments):
    assert "does not exist" in run_moderation(*arguments, exit_code=1)
    assert run_moderation("list-actions") == "No actions.\n"
