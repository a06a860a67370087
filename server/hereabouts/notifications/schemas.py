from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.pagination import Page
from hereabouts.core.schemas import Schema, StorableText, constrain_text
from hereabouts.notifications.models import NotificationType

UNREAD_COUNT_MAX = 100


class NotificationSchema(Schema):
    """Also the payload of the socket events `notification:new` and `push:new`."""

    id: UUID
    recipient_id: UUID
    actor_id: UUID
    actor_handle: str
    actor_display_name: str
    actor_photo_url: str | None
    type: NotificationType
    spot_id: UUID
    spot_thumb_url: str
    comment_text: str | None
    read: bool
    created_at: datetime


class NotificationPage(Page[NotificationSchema]):
    unread_count: int = Field(
        le=UNREAD_COUNT_MAX, description=f"Over all pages. Counting stops at {UNREAD_COUNT_MAX}."
    )


class NotificationReadRequest(Schema):
    ids: list[UUID] = Field(max_length=1000)


class PushTokenRequest(Schema):
    token: Annotated[str, constrain_text(1, 512), StorableText]
