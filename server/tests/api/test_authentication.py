"""The routes come from the application, so a new route is checked without a change here."""

from uuid import uuid4

import pytest

PUBLIC_ROUTES = {
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/social",
    "GET /ping",
    "GET /health",
    "GET /media/<uuid:media_id>/<file_name>",
    "GET /exports/<uuid:export_id>",
    "GET /",
    "GET /<any(terms, privacy, contact):document_name>",
    "GET /s/",
    "GET /s/<path:link_id>",
    "GET /snapshots/<uuid:spot_id>/<any(light, dark):theme>.webp",
    "GET /static/<path:file_name>",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /delete-account",
    "POST /delete-account",
    "GET /delete-account/confirm",
    "POST /delete-account/confirm",
}
SETUP_ROUTES = {"GET /handles/<handle>", "POST /media", "POST /me", "DELETE /auth/session"}


@pytest.fixture
def routes(app):
    return {
        f"{method} {rule}": (method, rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


@pytest.fixture
def find_unexpected_codes(client, routes):
    """Call each non-public route, and return those whose error code is not `expected_code`."""

    def call_routes(headers, expected_code, skipped_routes=()):
        codes_by_route = {}
        for name in routes.keys() - PUBLIC_ROUTES - set(skipped_routes):
            method, rule = routes[name]
            _, path = rule.build({argument: uuid4() for argument in rule.arguments})
            response = client.open(path, method=method, headers=headers)
            codes_by_route[name] = (response.get_json(silent=True) or {}).get("code")
        assert len(codes_by_route) > 20
        return {name: code for name, code in codes_by_route.items() if code != expected_code}

    return call_routes


def build_headers(member):
    return {"Authorization": f"Bearer {member.token}"}


def test_every_exempt_route_exists(routes):
    assert (PUBLIC_ROUTES | SETUP_ROUTES) - routes.keys() == set()


@pytest.mark.parametrize("authorization", [None, "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_missing_or_malformed_token_is_refused(find_unexpected_codes, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    assert find_unexpected_codes(headers, "unauthorized") == {}


def test_expired_token_is_refused(ana, clock, find_unexpected_codes):
    clock.advance(days=180)

    assert find_unexpected_codes(build_headers(ana), "unauthorized") == {}


def test_token_is_refused_after_sign_out(ana, find_unexpected_codes):
    ana.delete("/auth/session")

    assert find_unexpected_codes(build_headers(ana), "unauthorized") == {}


def test_token_is_refused_after_deletion(ana, find_unexpected_codes):
    ana.delete("/me", json={"handle": "trail_ana"})

    assert find_unexpected_codes(build_headers(ana), "unauthorized") == {}


def test_token_is_refused_after_a_suspension_ends(ana, run_moderation, find_unexpected_codes):
    run_moderation("suspend-user", "trail_ana")
    run_moderation("restore-user", "trail_ana")

    assert find_unexpected_codes(build_headers(ana), "unauthorized") == {}


def test_token_without_a_profile_works_only_for_setup(sign_in, find_unexpected_codes):
    headers = build_headers(sign_in("new@example.com"))

    assert find_unexpected_codes(headers, "profile_required", SETUP_ROUTES) == {}
