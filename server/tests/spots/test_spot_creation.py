from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.clients import run_concurrently
from tests.support.spots import get_spot_count


def test_spot_is_live_at_the_posted_position(ana, ben, post_spot):
    posted_spot = post_spot(ana, lat=41.9214, lng=-87.6513)

    spot = ben.get(f"/spots/{posted_spot['id']}").json

    assert spot == posted_spot
    assert (spot["status"], spot["lat"], spot["lng"]) == ("live", 41.9214, -87.6513)


def test_posting_raises_the_spot_count(ana, post_spot):
    post_spot(ana)

    assert get_spot_count(ana) == 1


def test_caption_is_trimmed(ana, post_spot):
    assert post_spot(ana, caption="  First light ")["caption"] == "First light"


def test_repeated_key_returns_the_same_spot(ana, build_spot_body):
    body = build_spot_body(ana)

    first, repeat = ana.post("/spots", json=body), ana.post("/spots", json=body)

    assert (first.status_code, repeat.status_code) == (201, 200)
    assert repeat.json == first.json
    assert get_spot_count(ana) == 1


def test_key_is_checked_before_the_media(ana, build_spot_body):
    body = build_spot_body(ana)
    spot = ana.post("/spots", json=body).json

    repeat = ana.post("/spots", json=body | {"mediaId": str(uuid4())})

    assert (repeat.status_code, repeat.json["id"]) == (200, spot["id"])


def test_concurrent_duplicates_create_one_spot(ana, build_spot_body):
    body = build_spot_body(ana)

    responses = run_concurrently([lambda: ana.post("/spots", json=body)] * 6)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert len({response.json["id"] for response in responses}) == 1
    assert get_spot_count(ana) == 1


def test_key_belongs_to_one_author(ana, ben, post_spot):
    key = str(uuid4())

    assert post_spot(ana, idempotencyKey=key)["id"] != post_spot(ben, idempotencyKey=key)["id"]


def test_rate_limit_refuses_a_new_key_but_not_a_repeat(ana, build_spot_body, settings):
    settings.rate_limit.spots = "1/hour"
    body = build_spot_body(ana)
    ana.post("/spots", json=body)

    assert ana.post("/spots", json=build_spot_body(ana)).status_code == 429
    assert ana.post("/spots", json=body).status_code == 200


def test_media_attaches_once(ana, upload_photo, post_spot, build_spot_body):
    media_id = upload_photo(ana)["id"]
    post_spot(ana, mediaId=media_id)

    response = ana.post("/spots", json=build_spot_body(ana, mediaId=media_id))

    assert (response.status_code, response.json["code"]) == (409, "media_already_attached")


def test_media_of_another_user_is_not_found(ana, ben, upload_photo, build_spot_body):
    response = ana.post("/spots", json=build_spot_body(ana, mediaId=upload_photo(ben)["id"]))

    assert (response.status_code, response.json["code"]) == (404, "media_not_found")


def test_hidden_author_cannot_post(ana, build_spot_body, hide_user):
    body = build_spot_body(ana)
    hide_user(ana)

    assert ana.post("/spots", json=body).status_code == 401


def test_values_at_the_limits_are_accepted(ana, post_spot):
    spot = post_spot(ana, accuracyM=100, lat=-90, lng=180, caption="🌍" * 200)

    assert (spot["accuracyM"], spot["lat"], spot["lng"]) == (100, -90, 180)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("accuracyM", 100.1),
        ("accuracyM", -1),
        ("lat", 90.1),
        ("lat", None),
        ("lat", True),
        ("lng", -180.1),
        ("lng", float("nan")),
        ("caption", "🌍" * 201),
        ("caption", "a\x00"),
        ("capturedAt", "2026-03-07T12:30:00"),
        ("idempotencyKey", "1"),
    ],
)
def test_invalid_field_is_named(ana, build_spot_body, field, value):
    response = ana.post("/spots", json=build_spot_body(ana, **{field: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_offline_capture_keeps_its_capture_time(ana, post_spot, clock):
    captured_at = clock() - timedelta(days=3)

    spot = post_spot(ana, capturedAt=captured_at.isoformat())

    assert datetime.fromisoformat(spot["capturedAt"]) == captured_at
    assert datetime.fromisoformat(spot["createdAt"]) > clock() - timedelta(minutes=1)


@pytest.mark.parametrize(
    "captured_at",
    ["2999-01-01T00:00:00Z", "1970-01-01T00:00:05Z", "0001-01-01T00:00:00+14:00"],
)
def test_implausible_capture_time_becomes_server_time(ana, post_spot, captured_at):
    spot = post_spot(ana, capturedAt=captured_at)

    assert spot["capturedAt"] == spot["createdAt"]
