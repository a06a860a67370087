"""Apple's refresh tokens, encrypted with a key that is derived from `SECRET_KEY`."""

import logging
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken

from hereabouts.auth.models import SocialProvider
from hereabouts.auth.schemas import SocialSignInRequest
from hereabouts.auth.social.errors import InvalidSocialTokenError
from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.context import get_integrations
from hereabouts.core.hashing import compute_keyed_hash

logger = logging.getLogger(__name__)


def build_cipher() -> Fernet:
    key = bytes.fromhex(compute_keyed_hash("encryption_key", "refresh_token"))
    return Fernet(urlsafe_b64encode(key))


def fetch_encrypted_refresh_token(request: SocialSignInRequest, subject: str) -> str | None:
    """Return None for a provider that issues no refresh token."""
    client = get_integrations().apple_token_client
    if request.provider is not SocialProvider.APPLE or client is None:
        return None
    if request.authorization_code is None:
        raise InvalidSocialTokenError("authorizationCode is missing")
    refresh_token = client.exchange_code(request.authorization_code, subject)
    return build_cipher().encrypt(refresh_token.encode()).decode()


def revoke_refresh_token(encrypted_token: str) -> None:
    client = get_integrations().apple_token_client
    if client is None:
        raise DependencyError("a refresh token awaits revocation, but Apple is not configured")
    try:
        refresh_token = build_cipher().decrypt(encrypted_token).decode()
    except InvalidToken:
        logger.error("a refresh token cannot be revoked because SECRET_KEY has changed")
        return
    client.revoke_token(refresh_token)
