"""The production integrations of the providers that the settings configure."""

import jwt

from hereabouts.auth.models import SocialProvider
from hereabouts.auth.social.apple import APPLE_ORIGIN, AppleRestClient, AppleTokenVerifier
from hereabouts.auth.social.google import GOOGLE_KEYS_URL, GoogleTokenVerifier
from hereabouts.core.integrations import SocialTokenVerifier
from hereabouts.settings import Settings


def build_social_verifiers(settings: Settings) -> dict[str, SocialTokenVerifier]:
    verifiers: dict[str, SocialTokenVerifier] = {}
    if settings.google_web_client_id:
        verifiers[SocialProvider.GOOGLE] = GoogleTokenVerifier(
            settings.google_web_client_id, GOOGLE_KEYS_URL
        )
    if settings.apple_private_key:
        verifiers[SocialProvider.APPLE] = AppleTokenVerifier(settings.apple_client_id, APPLE_ORIGIN)
    return verifiers


def build_apple_token_client(settings: Settings) -> AppleRestClient | None:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        return None
    return AppleRestClient(
        client_id=settings.apple_client_id,
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256"),
        origin=APPLE_ORIGIN,
    )
