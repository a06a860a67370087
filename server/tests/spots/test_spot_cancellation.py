from uuid import uuid4

from tests.support.clients import run_concurrently
from tests.support.spots import get_spot_count


def cancel_creation(member, key):
    return member.delete(f"/spot-creations/{key}")


def test_cancellation_deletes_the_spot_of_its_key(ana, post_spot):
    key = str(uuid4())
    spot = post_spot(ana, idempotencyKey=key)

    assert cancel_creation(ana, key).status_code == 204
    assert ana.get(f"/spots/{spot['id']}").status_code == 404
    assert get_spot_count(ana) == 0


def test_creation_that_arrives_after_its_cancellation_answers_410(ana, build_spot_body):
    body = build_spot_body(ana)
    cancel_creation(ana, body["idempotencyKey"])

    assert ana.post("/spots", json=body).status_code == 410


def test_repeated_cancellation_succeeds(ana):
    key = uuid4()
    cancel_creation(ana, key)

    assert cancel_creation(ana, key).status_code == 204


def test_cancellation_leaves_the_spot_of_another_author(ana, ben, post_spot):
    key = str(uuid4())
    spot = post_spot(ana, idempotencyKey=key)

    cancel_creation(ben, key)

    assert ana.get(f"/spots/{spot['id']}").status_code == 200


def test_concurrent_creation_and_cancellation_leave_no_spot(ana, build_spot_body):
    body = build_spot_body(ana)

    run_concurrently(
        [
            lambda: ana.post("/spots", json=body),
            lambda: cancel_creation(ana, body["idempotencyKey"]),
        ]
    )

    assert get_spot_count(ana) == 0
