import jwt
import pytest

from hereabouts.auth.social import apple
from hereabouts.core.circuit_breaker import DependencyError
from tests.support.clients import ApiClient, run_concurrently
from tests.support.members import delete_account
from tests.support.social_providers import build_credential

pytestmark = pytest.mark.usefixtures("provider_server")


@pytest.fixture(params=["google", "apple"])
def provider(request):
    return request.param


@pytest.fixture
def send_credential(app):
    return lambda credential: app.test_client().post("/auth/social", json=credential)


@pytest.fixture
def get_key_client(app):
    return lambda provider: app.extensions["integrations"].social_verifiers[provider].key_client


def assert_invalid(response):
    assert (response.status_code, response.json["code"]) == (422, "social_token_invalid")


def test_new_identity_gets_an_account_without_a_profile(app, send_credential, provider):
    body = send_credential(build_credential(provider)).json

    assert body["user"] is None
    assert ApiClient(app, None, body["token"]).get("/handles/ana").status_code == 200


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_joins_its_account(ana, send_credential, provider, email_verified):
    claims = {"email": "Trail_Ana@Example.com", "email_verified": email_verified}

    assert send_credential(build_credential(provider, **claims)).json["user"]["id"] == ana.id


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_does_not_join(ana, send_credential, provider, email_verified):
    response = send_credential(build_credential(provider, email_verified=email_verified))

    assert (response.status_code, response.json["user"]) == (200, None)


def test_address_that_only_normalises_to_another_does_not_join(
    create_member, send_credential, provider
):
    create_member("kate")
    credential = build_credential(provider, email="\N{KELVIN SIGN}ate@example.com")

    assert send_credential(credential).json["user"] is None


def test_known_subject_keeps_its_account_when_its_address_changes(
    ana, ben, send_credential, provider
):
    send_credential(build_credential(provider))

    response = send_credential(build_credential(provider, email="birdlines@example.com"))

    assert response.json["user"]["id"] == ana.id


def test_same_subject_at_another_provider_is_another_identity(ana, send_credential):
    send_credential(build_credential("google"))

    assert send_credential(build_credential("apple", email=None)).json["user"] is None


def test_concurrent_first_sign_ins_create_one_account(send_credential, read_tables):
    credential = build_credential("google", email=None)

    responses = run_concurrently([lambda: send_credential(credential)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(read_tables()["accounts"]) == 1


@pytest.mark.parametrize(
    "claims",
    [
        {"key_name": "another"},
        {"key_id": "unpublished"},
        {"iss": "https://issuer.example"},
        {"aud": "another.app"},
        {"exp": 1_700_000_000},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
def test_invalid_token_is_refused(send_credential, provider, claims):
    assert_invalid(send_credential(build_credential(provider, **claims)))


@pytest.mark.parametrize("id_token", ["dev:ana@example.com", "a.b.c", "é"])
def test_malformed_token_is_refused(send_credential, provider, id_token):
    assert_invalid(send_credential(build_credential(provider) | {"idToken": id_token}))


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
def test_token_with_another_algorithm_is_refused(send_credential, provider, algorithm, key):
    credential = build_credential(provider)
    claims = jwt.decode(credential["idToken"], options={"verify_signature": False})
    signing_key = key and jwt.Key.load(key, algorithm)
    id_token = jwt.encode(claims, signing_key, algorithm, headers={"kid": "current"})

    assert_invalid(send_credential(credential | {"idToken": id_token}))


@pytest.mark.parametrize(
    "fields",
    [
        {"nonce": "another"},
        {"nonce": None},
        {"authorizationCode": "used"},
        {"authorizationCode": "code:another-subject"},
        {"authorizationCode": None},
    ],
    ids=str,
)
def test_apple_needs_the_matching_nonce_and_code(send_credential, fields):
    assert_invalid(send_credential(build_credential("apple") | fields))


def test_keys_are_cached(send_credential, provider, provider_server):
    send_credential(build_credential(provider))
    send_credential(build_credential(provider))

    assert provider_server.key_request_count == 1


def test_unknown_key_ids_do_not_each_fetch_the_keys(send_credential, provider, provider_server):
    for key_id in ["first", "second", "third"]:
        send_credential(build_credential(provider, key_id=key_id, key_name="current"))

    assert provider_server.key_request_count == 1


def test_rotation_replaces_the_cached_key(
    send_credential, provider, provider_server, get_key_client
):
    send_credential(build_credential(provider))
    provider_server.key_ids = ["next"]
    get_key_client(provider).cooldown_duration = 0

    assert send_credential(build_credential(provider, key_id="next")).status_code == 200
    assert_invalid(send_credential(build_credential(provider, key_id="current")))


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
def test_provider_outage_answers_503(send_credential, provider_server, path):
    provider_server.failing_path = path

    assert send_credential(build_credential("apple")).status_code == 503


def test_provider_outage_is_logged_with_its_cause(send_credential, provider_server, caplog):
    provider_server.failing_path = "/auth/token"

    send_credential(build_credential("apple"))

    assert "Apple's /auth/token failed" in caplog.text


def test_key_request_times_out(send_credential, provider, provider_server, get_key_client):
    get_key_client(provider).timeout = 0.01
    provider_server.response_delay_sec = 1

    assert send_credential(build_credential(provider)).status_code == 503


def test_token_request_times_out(send_credential, provider_server, get_key_client, monkeypatch):
    get_key_client("apple").get_jwk_set()
    monkeypatch.setattr(apple, "PROVIDER_TIMEOUT_SEC", 0.01)
    provider_server.response_delay_sec = 1

    assert send_credential(build_credential("apple")).status_code == 503


def test_unconfigured_provider_is_refused(app, send_credential, provider):
    del app.extensions["integrations"].social_verifiers[provider]

    assert send_credential(build_credential(provider)).json["code"] == "provider_not_configured"


def test_refresh_token_is_stored_encrypted(send_credential, read_tables):
    send_credential(build_credential("apple"))

    [identity] = read_tables()["social_identities"]
    assert "refresh:" not in identity.encrypted_refresh_token


def test_deletion_revokes_the_apple_token(ana, send_credential, provider_server, run_pending_jobs):
    send_credential(build_credential("apple"))

    delete_account(ana)
    run_pending_jobs()

    assert provider_server.revoked_tokens == ["refresh:subject-1"]


def test_revocation_is_repeated_after_an_outage(
    ana, send_credential, provider_server, run_pending_jobs
):
    send_credential(build_credential("apple"))
    delete_account(ana)
    provider_server.failing_path = "/auth/revoke"
    with pytest.raises(DependencyError):
        run_pending_jobs()
    provider_server.failing_path = None

    run_pending_jobs()

    assert provider_server.revoked_tokens == ["refresh:subject-1"]


def test_deletion_frees_the_identity_at_once(ana, send_credential, provider):
    send_credential(build_credential(provider))
    delete_account(ana)

    response = send_credential(build_credential(provider))

    assert (response.status_code, response.json["user"]) == (200, None)


def test_suspended_user_cannot_sign_in(ana, send_credential, provider, run_moderation):
    run_moderation("suspend-user", "trail_ana")

    assert send_credential(build_credential(provider)).json["code"] == "account_suspended"
