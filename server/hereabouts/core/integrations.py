"""The dependencies that an entry point passes to `create_app`."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Protocol

from hereabouts.core.push import PushGateway
from hereabouts.core.storage import MediaStorage


@dataclass(frozen=True)
class SocialClaims:
    subject: str
    verified_email: str | None


class SocialTokenVerifier(Protocol):
    def verify_token(self, id_token: str, nonce: str | None) -> SocialClaims:
        """Raise 422 if the token is invalid, or `DependencyError` if the provider is down."""


class AppleTokenClient(Protocol):
    """Both methods raise the same errors as `SocialTokenVerifier`."""

    def exchange_code(self, authorization_code: str, subject: str) -> str:
        """Return the refresh token of `subject`."""

    def revoke_token(self, refresh_token: str) -> None: ...


def read_system_clock() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Integrations:
    media_storage: MediaStorage
    push_gateway: PushGateway
    social_verifiers: Mapping[str, SocialTokenVerifier] = field(default_factory=dict)
    """The verifier of each configured provider, by its name in `POST /auth/social`."""
    apple_token_client: AppleTokenClient | None = None
    clock: Callable[[], datetime] = read_system_clock
