import google.auth.jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from hereabouts.auth.social.errors import InvalidSocialTokenError
from hereabouts.auth.social.id_tokens import (
    CLOCK_SKEW_SEC,
    build_social_claims,
    create_key_client,
    find_signing_key,
)
from hereabouts.core.integrations import SocialClaims

GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")


class GoogleTokenVerifier:
    """`google.oauth2.id_token` would download the keys for every token, so they are cached here."""

    def __init__(self, client_id: str, keys_url: str) -> None:
        self.client_id = client_id
        self.key_client = create_key_client(keys_url)

    def verify_token(self, id_token: str, nonce: str | None) -> SocialClaims:
        public_key = find_signing_key(self.key_client, id_token).key
        try:
            claims = google.auth.jwt.decode(
                id_token,
                certs=public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
                audience=self.client_id,
                clock_skew_in_seconds=CLOCK_SKEW_SEC,
            )
        except ValueError:
            # The cause is dropped because its text can quote the token.
            raise InvalidSocialTokenError("wrong signature, audience or lifetime") from None
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise InvalidSocialTokenError("the issuer is not Google")
        return build_social_claims(claims)
