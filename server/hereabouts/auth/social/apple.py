import time
from dataclasses import dataclass
from hashlib import sha256

import jwt
import requests

from hereabouts.auth.social.errors import InvalidSocialTokenError
from hereabouts.auth.social.id_tokens import (
    CLOCK_SKEW_SEC,
    PROVIDER_TIMEOUT_SEC,
    build_social_claims,
    create_key_client,
    find_signing_key,
)
from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.integrations import SocialClaims

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SEC = 300


class AppleTokenVerifier:
    def __init__(self, client_id: str, origin: str) -> None:
        self.client_id = client_id
        self.key_client = create_key_client(f"{origin}/auth/keys")

    def verify_token(self, id_token: str, nonce: str | None) -> SocialClaims:
        try:
            claims = jwt.decode(
                id_token,
                find_signing_key(self.key_client, id_token),
                ["RS256"],
                audience=self.client_id,
                issuer=APPLE_ORIGIN,
                leeway=CLOCK_SKEW_SEC,
                options={"require": ["exp", "nonce"]},
            )
        except jwt.PyJWTError as error:
            raise InvalidSocialTokenError(type(error).__name__) from None
        if nonce is None or claims["nonce"] != sha256(nonce.encode()).hexdigest():
            raise InvalidSocialTokenError("the digest of nonce differs from the token's claim")
        return build_social_claims(claims)


@dataclass(frozen=True)
class AppleRestClient:
    """The token endpoints of the Sign in with Apple REST API."""

    client_id: str
    team_id: str
    key_id: str
    private_key: jwt.Key
    origin: str

    def exchange_code(self, authorization_code: str, subject: str) -> str:
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        tokens = self.post_form("/auth/token", fields)
        if tokens is None:
            raise InvalidSocialTokenError("authorizationCode has expired or was already used")
        # The token came from Apple over TLS, which authenticates it.
        claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
        if claims["sub"] != subject:
            raise InvalidSocialTokenError("authorizationCode belongs to another user")
        return tokens["refresh_token"]

    def revoke_token(self, refresh_token: str) -> None:
        self.post_form("/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})

    def post_form(self, path: str, fields: dict[str, str]) -> dict[str, str] | None:
        """Return the response's JSON, or None if the code or token in `fields` is not valid."""
        credentials = {"client_id": self.client_id, "client_secret": self.sign_client_secret()}
        try:
            response = requests.post(
                self.origin + path,
                data=credentials | fields,
                timeout=PROVIDER_TIMEOUT_SEC,
                allow_redirects=False,
            )
            body: dict[str, str] = response.json() if response.content else {}
        except requests.RequestException as error:
            raise DependencyError(f"Apple's {path} failed with {type(error).__name__}") from None
        if body.get("error") == "invalid_grant":
            return None
        if response.status_code != 200:
            message = f"Apple's {path} answered {response.status_code} {body.get('error')}"
            raise DependencyError(message)
        return body

    def sign_client_secret(self) -> str:
        now = int(time.time())
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SEC,
        }
        return jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})
