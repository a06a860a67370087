from datetime import datetime
from typing import Annotated
from uuid import UUID

from hereabouts.core.pagination import Page
from hereabouts.core.schemas import Schema, StorableText, constrain_text
from hereabouts.core.text import VisibleText


class CommentRequest(Schema):
    """A repeated `idempotencyKey` returns the comment that the key created."""

    text: Annotated[str, constrain_text(1, 500), StorableText, VisibleText]
    idempotency_key: UUID | None = None


class CommentSchema(Schema):
    id: UUID
    spot_id: UUID
    author_id: UUID
    author_handle: str
    author_display_name: str
    author_photo_url: str | None
    text: str
    created_at: datetime


class CommentPage(Page[CommentSchema]):
    pass
