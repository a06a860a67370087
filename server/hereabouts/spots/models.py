from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hereabouts.core.context import build_public_url
from hereabouts.core.database import Base
from hereabouts.media.models import Media, MediaType
from hereabouts.users.models import User

MAX_CELL_PRECISION = 6
# A prepared statement can use a partial index only if it repeats this condition as a literal.
IS_LIVE_SQL = "status = 'live'"


def build_share_url(spot_id: UUID) -> str:
    return build_public_url(f"/s/{spot_id}")


def build_cell_sql(precision: int) -> str:
    """Return the indexed expression for the geohash cell that contains a spot."""
    return f'"left"(geohash, {precision})'


def build_cell_index(precision: int) -> Index:
    return Index(
        f"ix_spots_cell_{precision}",
        text(build_cell_sql(precision)),
        *("created_at", "id", "lat", "lng"),
        postgresql_where=text(IS_LIVE_SQL),
    )


class SpotStatus(StrEnum):
    UPLOADING = auto()
    """The video is being transcoded. Only the author can get the spot, and it is not counted."""
    LIVE = auto()
    DELETED = auto()
    """Hidden while the author is suspended or the account's deletion is in progress."""


class Spot(Base):
    __tablename__ = "spots"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinate"),
        CheckConstraint(
            "like_count >= 0 AND dislike_count >= 0 AND comment_count >= 0",
            name="counts_not_negative",
        ),
        UniqueConstraint("author_id", "idempotency_key"),
        # Without reading the table, the feed filters by `status` and the map by `lat` and `lng`.
        Index(
            "ix_spots_author_timeline",
            *("author_id", "created_at", "id", "lat", "lng"),
            postgresql_include=["status"],
        ),
        *map(build_cell_index, range(1, MAX_CELL_PRECISION + 1)),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), unique=True)
    # Copied from the media row, so that the map query needs no join.
    media_type: Mapped[MediaType]
    duration_sec: Mapped[float | None]
    caption: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    geohash: Mapped[str] = mapped_column(Text(collation="C"))
    place_label: Mapped[str | None]
    like_count: Mapped[int] = mapped_column(default=0)
    dislike_count: Mapped[int] = mapped_column(default=0)
    comment_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[SpotStatus]
    captured_at: Mapped[datetime]
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship()
    media: Mapped[Media] = relationship()


class RemovedSpot(Base):
    """What remains of a deleted spot, so that its link and its idempotency key answer 410."""

    __tablename__ = "removed_spots"
    __table_args__ = (UniqueConstraint("author_id", "idempotency_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[UUID | None]
