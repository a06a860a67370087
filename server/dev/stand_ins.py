"""Stand-ins for the integrations that need a phone or an outside provider."""

import json
from pathlib import Path
from uuid import UUID

from hereabouts.auth.social.errors import InvalidSocialTokenError
from hereabouts.auth.social.id_tokens import build_social_claims
from hereabouts.core.integrations import SocialClaims
from hereabouts.core.push import PushPayload
from hereabouts.notifications.push_gateway import SocketPushGateway


def append_json_line(path: Path, record: object) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("a", encoding="utf-8") as file:
        file.write(json.dumps(record) + "\n")


class RecordingPushGateway(SocketPushGateway):
    """Delivers like production and appends each push to `log_path`."""

    def __init__(self, log_path: Path) -> None:
        self.log_path = log_path

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        append_json_line(self.log_path, {"userId": str(user_id), "payload": payload})
        super().send(user_id, payload)


class PreviewTokenVerifier:
    """Accepts the browser preview's `dev:<email>` as proof of that address."""

    def verify_token(self, id_token: str, nonce: str | None) -> SocialClaims:
        prefix, _, email = id_token.lower().partition(":")
        if prefix != "dev":
            raise InvalidSocialTokenError("idToken does not have the form dev:<email>")
        return build_social_claims({"sub": email, "email": email, "email_verified": True})
