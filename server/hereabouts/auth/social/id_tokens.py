"""What Google's and Apple's ID tokens share: published signing keys and the identity claims."""

from collections.abc import Mapping
from typing import Any

import jwt
from pydantic import TypeAdapter, ValidationError

from hereabouts.auth.schemas import EmailAddress
from hereabouts.auth.social.errors import InvalidSocialTokenError
from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.integrations import SocialClaims

PROVIDER_TIMEOUT_SEC = 5
KEY_CACHE_LIFETIME_SEC = 3600
CLOCK_SKEW_SEC = 60

EMAIL_ADDRESS: TypeAdapter[str] = TypeAdapter(EmailAddress)


def create_key_client(keys_url: str) -> jwt.PyJWKClient:
    """The client refetches for an unknown key id, at most once in its 30 s cooldown."""
    return jwt.PyJWKClient(keys_url, lifespan=KEY_CACHE_LIFETIME_SEC, timeout=PROVIDER_TIMEOUT_SEC)


def find_signing_key(key_client: jwt.PyJWKClient, id_token: str) -> jwt.PyJWK:
    try:
        key_id = jwt.get_unverified_header(id_token).get("kid", "")
    except jwt.InvalidTokenError:
        raise InvalidSocialTokenError("idToken is not a JWT") from None
    try:
        return key_client.get_signing_key(key_id)
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError):
        raise DependencyError("the provider's signing keys are unavailable") from None
    except jwt.PyJWKClientError:
        raise InvalidSocialTokenError("idToken names an unknown signing key") from None


def build_social_claims(claims: Mapping[str, Any]) -> SocialClaims:
    if not claims.get("sub"):
        raise InvalidSocialTokenError("idToken has no subject")
    return SocialClaims(subject=claims["sub"], verified_email=read_verified_email(claims))


def read_verified_email(claims: Mapping[str, Any]) -> str | None:
    # Apple sends either a boolean or a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    email = str(claims.get("email"))
    # Normalisation maps some other characters to ASCII letters, and so to another mailbox.
    if not email.isascii():
        return None
    try:
        return EMAIL_ADDRESS.validate_python(email)
    except ValidationError:
        return None
