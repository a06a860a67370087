"""These tests only construct the integrations, which makes no request."""

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import ValidationError

from dev.settings import DevelopmentSettings
from dev.stand_ins import PreviewTokenVerifier
from hereabouts.auth.social.providers import build_apple_token_client, build_social_verifiers
from tests.support.social_providers import TEAM_ID, TEAM_KEY, TEAM_KEY_ID

TEAM_KEY_PEM = TEAM_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
APPLE_SETTINGS = {
    "apple_team_id": TEAM_ID,
    "apple_key_id": TEAM_KEY_ID,
    "apple_private_key": TEAM_KEY_PEM,
}


@pytest.mark.parametrize(
    ("values", "expected_providers"),
    [
        ({}, []),
        ({"apple_team_id": TEAM_ID}, []),
        ({"google_web_client_id": "web-client.example"}, ["google"]),
        (APPLE_SETTINGS, ["apple"]),
    ],
)
def test_only_configured_providers_get_a_verifier(values, expected_providers):
    assert list(build_social_verifiers(DevelopmentSettings(**values))) == expected_providers


def test_apple_key_is_accepted_on_one_line():
    values = APPLE_SETTINGS | {"apple_private_key": TEAM_KEY_PEM.replace("\n", "\\n")}

    client = build_apple_token_client(DevelopmentSettings(**values))

    assert client.private_key.prepared.private_numbers() == TEAM_KEY.private_numbers()


@pytest.mark.parametrize("missing_name", APPLE_SETTINGS)
def test_incomplete_apple_settings_are_refused(missing_name):
    values = {name: value for name, value in APPLE_SETTINGS.items() if name != missing_name}

    with pytest.raises(ValidationError, match="must all be set"):
        DevelopmentSettings(**values)


def test_malformed_apple_key_is_refused():
    with pytest.raises(ValidationError, match="apple_private_key"):
        DevelopmentSettings(**APPLE_SETTINGS | {"apple_private_key": "AuthKey.p8"})


def test_stand_in_accepts_the_previews_token():
    claims = PreviewTokenVerifier().verify_token("dev:Ana@example.com", None)

    assert claims.verified_email == "ana@example.com"
