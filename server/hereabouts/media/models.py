from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.context import build_public_url
from hereabouts.core.database import Base


class MediaType(StrEnum):
    PHOTO = auto()
    VIDEO = auto()


class MediaStatus(StrEnum):
    STORING = auto()
    """The row is committed before its files, so that an interrupted upload leaves no orphan."""
    TRANSCODING = auto()
    """Only the thumbnail is served."""
    READY = auto()
    FAILED = auto()
    """The transcoding job could not decode the video."""
    REMOVED = auto()
    """No longer served. A job deletes the files and then the row."""


class MediaFile(StrEnum):
    PHOTO = "photo.jpg"
    VIDEO = "video.mp4"
    THUMBNAIL = "thumb.jpg"
    ORIGINAL = "original"
    """The input of the transcoding job. It has the phone's metadata and is never served."""


def build_storage_key(media_id: UUID, file: MediaFile) -> str:
    return f"{media_id.hex[:2]}/{media_id.hex[2:4]}/{media_id}-{file}"


def build_thumb_url(media_id: UUID) -> str:
    return build_public_url(f"/media/{media_id}/{MediaFile.THUMBNAIL}")


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index("ix_media_unattached", "created_at", postgresql_where=text("NOT is_attached")),
    )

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
    def main_file(self) -> MediaFile:
        return MediaFile.PHOTO if self.media_type is MediaType.PHOTO else MediaFile.VIDEO

    @property
    def media_url(self) -> str:
        return build_public_url(f"/media/{self.id}/{self.main_file}")

    @property
    def thumb_url(self) -> str:
        return build_thumb_url(self.id)
