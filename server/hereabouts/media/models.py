from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.context import build_public_url
from hereabouts.core.database import Base


class MediaType(StrEnum):
    PHOTO = auto()
    VIDEO = auto()


class MediaStatus(StrEnum):
    TRANSCODING = auto()
    READY = auto()
    REMOVED = auto()
    """No longer served. A job deletes the files and then the row."""


def build_thumb_url(media_id: UUID) -> str:
    return build_public_url(f"/media/{media_id}/thumb.jpg")


class Media(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    media_type: Mapped[MediaType]
    status: Mapped[MediaStatus]
    is_attached: Mapped[bool] = mapped_column(default=False)
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[float | None]
    created_at: Mapped[datetime]

    @property
    def media_url(self) -> str:
        file_name = "photo.jpg" if self.media_type is MediaType.PHOTO else "video.mp4"
        return build_public_url(f"/media/{self.id}/{file_name}")

    @property
    def thumb_url(self) -> str:
        return build_thumb_url(self.id)
