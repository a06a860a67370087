from uuid import UUID

from hereabouts.core.push import PushPayload
from hereabouts.core.realtime import emit_after_commit


class SocketPushGateway:
    """Delivers over the user's open sockets, so a closed or suspended app receives nothing."""

    def register(self, token: str) -> None:
        """Sockets are addressed by user, so `token` needs no registration."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        emit_after_commit(user_id, "push:new", dict(payload))
