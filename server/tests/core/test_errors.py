import pytest


def test_unknown_path_uses_the_error_format(client):
    response = client.get("/nothing/here")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("body", "content_type"),
    [
        ("{", "application/json"),
        ("[]", "application/json"),
        ("[" * 30_000, "application/json"),
        (b"\xff\xfe", "application/json"),
        ("bio=text", "application/x-www-form-urlencoded"),
    ],
    ids=["truncated", "array", "deeply_nested", "not_utf8", "form"],
)
def test_body_that_is_not_a_json_object_is_refused(ana, body, content_type):
    response = ana.patch("/me", data=body, content_type=content_type)

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


def test_json_body_over_64_kb_is_refused(ana):
    response = ana.patch("/me", json={"bio": "a" * 64_000})

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")
