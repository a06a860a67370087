"""No request of `ben` changes or deletes data of `ana`, whichever of her ids it names."""

from uuid import uuid4

import pytest

from hereabouts.core.api import Access, get_view_access
from tests.support.social import block_user, follow_user, send_comment, send_reaction

# These have no parameter through which a request could name another user's data.
VIEWER_ONLY_ROUTES = {"DELETE /auth/session", "POST /media", "POST /me/export"}
DERIVED_COLUMNS = {"follower_count", "like_count", "dislike_count", "comment_count"}


@pytest.fixture
def request_bodies(ana, ben, cara, spot, upload_photo, build_spot_body, create_member):
    """Give `ana` data of each kind, and return the body of each write route that targets it."""
    follow_user(ana, cara)
    follow_user(cara, ana)
    block_user(ana, create_member("stranger"))
    send_reaction(ana, spot, "like")
    send_comment(cara, spot)
    media_id = upload_photo(ana)["id"]
    owner_fields = {"id": ana.id, "userId": ana.id, "authorId": ana.id, "reporterId": ana.id}
    bodies = {
        "POST /me": {"handle": "trail_ana", "displayName": "B", "acceptedTerms": True},
        "PATCH /me": {"photoMediaId": media_id},
        "DELETE /me": {"handle": "trail_ana"},
        "POST /me/push-tokens": {"token": "installation-of-ben"},
        "POST /spots": build_spot_body(ben, mediaId=media_id),
        "DELETE /spots/<uuid:spot_id>": {},
        "DELETE /spot-creations/<uuid:idempotency_key>": {},
        "POST /spots/<uuid:spot_id>/reaction": {"value": "dislike"},
        "POST /spots/<uuid:spot_id>/comments": {"text": "Hello"},
        "DELETE /comments/<uuid:comment_id>": {},
        "POST /notifications/read": {"ids": [ana.get("/notifications").json["items"][0]["id"]]},
        "POST /users/<uuid:user_id>/follow": {},
        "DELETE /users/<uuid:user_id>/follow": {},
        "POST /reports": {"subjectType": "user", "subjectId": ana.id, "reasonCode": "spam"},
        "POST /users/<uuid:user_id>/block": {},
        "DELETE /users/<uuid:user_id>/block": {},
    }
    return {name: body | owner_fields for name, body in bodies.items()}


@pytest.fixture
def write_routes(app):
    return {
        f"{method} {rule}": (method, rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"GET", "HEAD", "OPTIONS"}
        if get_view_access(app.view_functions[rule.endpoint]) is not Access.PUBLIC
    }


@pytest.fixture
def read_rows_without_ben(ben, read_tables):
    def read_rows():
        return [
            {name: value for name, value in row._mapping.items() if name not in DERIVED_COLUMNS}
            for rows in read_tables().values()
            for row in rows
            if ben.id not in str(row)
        ]

    return read_rows


def test_every_write_route_is_covered(write_routes, request_bodies):
    assert write_routes.keys() == request_bodies.keys() | VIEWER_ONLY_ROUTES


def test_no_write_route_changes_another_users_rows(
    ana,
    ben,
    spot,
    post_spot,
    write_routes,
    request_bodies,
    read_rows_without_ben,
    find_wrong_counts,
):
    comment_id = send_comment(ana, spot).json["id"]
    idempotency_key = str(uuid4())
    post_spot(ana, idempotencyKey=idempotency_key)
    path_values = {
        "user_id": ana.id,
        "spot_id": spot["id"],
        "comment_id": comment_id,
        "idempotency_key": idempotency_key,
    }
    expected_rows = read_rows_without_ben()

    for name, body in request_bodies.items():
        method, rule = write_routes[name]
        _, path = rule.build(path_values, append_unknown=False)
        response = ben.open(method, path, json=body)

        assert response.status_code < 500, name
        assert (response.get_json(silent=True) or {}).get("code") != "invalid_request", name
        rows = read_rows_without_ben()
        assert [row for row in expected_rows if row not in rows] == [], name
    assert find_wrong_counts() == []


def test_profile_update_ignores_fields_that_the_server_owns(ana, ben):
    expected_users = [ana.get("/me").json, ben.get("/me").json]

    ben.patch("/me", json={"id": ana.id, "email": "trail_ana@example.com", "followerCount": 9})

    assert [ana.get("/me").json, ben.get("/me").json] == expected_users


def test_another_users_handle_cannot_be_taken(ana, ben):
    assert ben.patch("/me", json={"handle": "trail_ana"}).json["code"] == "handle_taken"


def test_blocked_user_cannot_remove_the_block(ana, ben):
    block_user(ana, ben)

    ben.delete(f"/users/{ana.id}/block")

    assert [user["id"] for user in ana.get("/me/blocks").json["items"]] == [ben.id]
