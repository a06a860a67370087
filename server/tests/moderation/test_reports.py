from uuid import uuid4

import pytest

from tests.support.clients import run_concurrently
from tests.support.members import delete_account
from tests.support.moderation import send_report
from tests.support.social import block_user, fetch_items, send_comment


@pytest.fixture
def subject_ids(ana, post_spot):
    spot = post_spot(ana, caption="Front door")
    comment = send_comment(ana, spot, "Come and see").json
    return {"spot": spot["id"], "comment": comment["id"], "user": ana.id}


@pytest.mark.parametrize(
    ("subject_type", "expected_text"),
    [("spot", "Front door"), ("comment", "Come and see"), ("user", "Ana")],
)
def test_report_describes_its_subject(ben, subject_ids, subject_type, expected_text):
    response = send_report(ben, subject_type, subject_ids[subject_type], reasonCode="home_location")

    assert response.status_code == 201
    assert response.json["subjectHandle"] == "trail_ana"
    assert response.json["subjectText"] == expected_text
    assert response.json["outcome"] == "pending"


def test_spot_without_a_caption_is_described_by_its_place_label(ben, spot):
    assert send_report(ben, "spot", spot["id"]).json["subjectText"] == spot["placeLabel"]


def test_list_has_only_the_viewers_reports_newest_first(ben, cara, subject_ids):
    reports = [send_report(ben, *subject).json for subject in subject_ids.items()]
    send_report(cara, "user", ben.id)

    assert fetch_items(ben, "/me/reports") == reports[::-1]


def test_reported_spot_disappears_only_for_the_reporter(ben, cara, spot):
    send_report(ben, "spot", spot["id"])

    assert ben.get(f"/spots/{spot['id']}").status_code == 404
    assert cara.get(f"/spots/{spot['id']}").status_code == 200


def test_concurrent_repeats_create_one_report(ben, spot):
    responses = run_concurrently([lambda: send_report(ben, "spot", spot["id"])] * 4)

    assert len({response.json["id"] for response in responses}) == 1


def test_another_reason_is_another_report(ana, ben):
    send_report(ben, "user", ana.id)
    send_report(ben, "user", ana.id, reasonCode="child_safety")

    assert len(fetch_items(ben, "/me/reports")) == 2


def test_user_can_be_reported_again_after_a_resolution(ana, ben, run_moderation):
    run_moderation("resolve-report", send_report(ben, "user", ana.id).json["id"], "no_violation")

    assert send_report(ben, "user", ana.id).json["outcome"] == "pending"


@pytest.mark.parametrize("subject_type", ["spot", "comment", "user"])
def test_unknown_subject_is_not_found(ana, subject_type):
    assert send_report(ana, subject_type, str(uuid4())).json["code"] == f"{subject_type}_not_found"


@pytest.mark.parametrize("subject_type", ["spot", "comment", "user"])
def test_own_content_cannot_be_reported(ana, subject_ids, subject_type):
    response = send_report(ana, subject_type, subject_ids[subject_type])

    assert response.json["code"] == "cannot_report_self"


@pytest.mark.parametrize("fields", [{"reasonCode": "boring"}, {"note": "a" * 501}, {"note": "\0"}])
def test_invalid_field_is_named(ana, ben, fields):
    assert send_report(ben, "user", ana.id, **fields).json["fields"].keys() == fields.keys()


def test_blocked_user_can_be_reported(ana, ben):
    block_user(ben, ana)

    assert send_report(ben, "user", ana.id).json["subjectHandle"] == "trail_ana"


def test_report_of_a_blocker_reveals_nothing_about_them(ana, ben, spot):
    block_user(ana, ben)

    report = send_report(ben, "spot", spot["id"]).json

    assert (report["subjectHandle"], report["subjectText"]) == (None, None)


def test_report_stops_describing_a_deleted_account_at_once(ana, ben, spot):
    send_report(ben, "spot", spot["id"])

    delete_account(ana)

    [report] = fetch_items(ben, "/me/reports")
    assert (report["subjectHandle"], report["subjectText"]) == (None, None)


def test_report_is_mailed_to_the_contact_address(ben, spot, inbox, settings, run_pending_jobs):
    report = send_report(ben, "spot", spot["id"], reasonCode="home_location").json

    run_pending_jobs()

    [mail] = inbox
    assert mail["to"] == settings.contact_email
    assert mail["subject"] == "New spot report: home_location"
    assert report["id"] in mail["body"]
    assert spot["shareUrl"] in mail["body"]


def test_mail_contains_no_text_of_a_user(ana, ben, post_spot, inbox, run_pending_jobs):
    user_text = "x\r\nBcc: other@example.com"
    send_report(ben, "spot", post_spot(ana, caption=user_text)["id"], note=user_text)

    run_pending_jobs()

    [mail] = inbox
    assert "other@example.com" not in str(mail)


def test_report_past_the_rate_limit_stores_nothing(ana, ben, cara, settings):
    settings.rate_limit.reports = "1/day"
    send_report(ana, "user", ben.id)

    response = send_report(ana, "user", cara.id)

    assert (response.status_code, response.json["fields"]) == (429, {"limit": "reports"})
    assert len(fetch_items(ana, "/me/reports")) == 1
