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
    def verify(self, id_token: str, nonce: str | None) -> SocialClaims: ...


def read_system_clock() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Integrations:
    media_storage: MediaStorage
    push_gateway: PushGateway
    social_verifiers: Mapping[str, SocialTokenVerifier] = field(default_factory=dict)
    clock: Callable[[], datetime] = read_system_clock
