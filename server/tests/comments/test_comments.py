from uuid import uuid4

import pytest

from tests.support.moderation import report_subject
from tests.support.social import fetch_ids, fetch_items, send_comment


@pytest.fixture
def comments_path(spot):
    return f"/spots/{spot['id']}/comments"


def get_comment_count(member, spot):
    return member.get(f"/spots/{spot['id']}").json["commentCount"]


def test_comments_are_listed_newest_first(ana, ben, spot, comments_path):
    responses = [send_comment(ben, spot, "First"), send_comment(ana, spot, "Second")]

    assert [response.status_code for response in responses] == [201, 201]
    assert fetch_items(ana, comments_path) == [responses[1].json, responses[0].json]


def test_comments_are_counted(ana, ben, spot):
    send_comment(ben, spot)
    send_comment(ana, spot)

    assert get_comment_count(ana, spot) == 2


def test_comment_shows_the_authors_current_profile(ana, ben, spot, comments_path, upload_photo):
    send_comment(ben, spot)
    photo = upload_photo(ben)

    ben.patch("/me", json={"handle": "theo", "displayName": "Theo", "photoMediaId": photo["id"]})

    [comment] = fetch_items(ana, comments_path)
    assert (comment["authorHandle"], comment["authorDisplayName"]) == ("theo", "Theo")
    assert comment["authorPhotoUrl"] == photo["thumbUrl"]


@pytest.mark.parametrize("text", ["🦊" * 500, "<b>'; DROP TABLE comments; --</b>", "a\nb %s"])
def test_text_is_trimmed_and_otherwise_kept(ben, spot, comments_path, text):
    send_comment(ben, spot, f" {text}\n")

    assert fetch_items(ben, comments_path)[0]["text"] == text


@pytest.mark.parametrize("text", ["", " \n ", "\ufffc", "🦊" * 501, "a\x00b", "\ud83e", None])
def test_invalid_text_is_refused(ben, spot, text):
    response = send_comment(ben, spot, text)

    assert (response.status_code, list(response.json["fields"])) == (422, ["text"])


def test_repeated_key_returns_the_first_comment(ben, spot):
    key = str(uuid4())

    first, second = (send_comment(ben, spot, idempotencyKey=key).json for _ in range(2))

    assert first == second
    assert get_comment_count(ben, spot) == 1


def test_key_reused_with_another_text_is_refused(ben, spot):
    key = str(uuid4())
    send_comment(ben, spot, "Draft", idempotencyKey=key)

    response = send_comment(ben, spot, "Edited draft", idempotencyKey=key)

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_key_belongs_to_one_author(ben, cara, spot):
    key = str(uuid4())
    send_comment(ben, spot, idempotencyKey=key)

    assert send_comment(cara, spot, idempotencyKey=key).json["authorId"] == cara.id


def test_comment_past_the_rate_limit_stores_nothing(settings, ben, spot, comments_path):
    settings.rate_limit.comments = "1/minute"
    accepted_comment = send_comment(ben, spot).json

    response = send_comment(ben, spot)

    assert (response.status_code, response.json["fields"]) == (429, {"limit": "comments"})
    assert fetch_ids(ben, comments_path) == [accepted_comment["id"]]


def test_repeated_key_does_not_use_the_rate_limit(settings, ben, spot):
    settings.rate_limit.comments = "1/minute"
    key = str(uuid4())
    send_comment(ben, spot, idempotencyKey=key)

    assert send_comment(ben, spot, idempotencyKey=key).status_code == 201


@pytest.mark.parametrize("role", ["author", "spot owner"])
def test_author_or_spot_owner_deletes_a_comment(ana, ben, spot, comments_path, role):
    comment = send_comment(ben, spot).json

    response = {"author": ben, "spot owner": ana}[role].delete(f"/comments/{comment['id']}")

    assert response.status_code == 204
    assert fetch_ids(ana, comments_path) == []
    assert get_comment_count(ana, spot) == 0


def test_another_user_cannot_delete_a_comment(ben, cara, spot, comments_path):
    comment = send_comment(ben, spot).json

    response = cara.delete(f"/comments/{comment['id']}")

    assert response.status_code == 403
    assert fetch_ids(cara, comments_path) == [comment["id"]]


def test_deleting_an_unknown_comment_is_not_found(ana):
    response = ana.delete(f"/comments/{uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "comment_not_found")


def test_reported_comment_disappears_only_for_the_reporter(ana, ben, cara, spot, comments_path):
    comment = send_comment(ben, spot).json

    report_subject(cara, "comment", comment["id"])

    assert fetch_ids(cara, comments_path) == []
    assert fetch_ids(ana, comments_path) == [comment["id"]]


def test_deleted_spot_has_no_comments(ana, ben, spot, comments_path):
    send_comment(ben, spot)

    ana.delete(f"/spots/{spot['id']}")

    assert ben.get(comments_path).status_code == 404
    assert send_comment(ben, spot).status_code == 404
