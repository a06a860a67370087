from collections.abc import Mapping
from typing import Protocol
from uuid import UUID

from pydantic import JsonValue

PushPayload = Mapping[str, JsonValue]


class PushGateway(Protocol):
    def register(self, token: str) -> None: ...

    def send(self, user_id: UUID, payload: PushPayload) -> None: ...
