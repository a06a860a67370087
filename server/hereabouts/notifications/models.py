from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base


class NotificationType(StrEnum):
    LIKE = auto()
    COMMENT = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("actor_id <> recipient_id", name="not_self"),
        CheckConstraint("(type = 'comment') = (comment_id IS NOT NULL)", name="comment_reference"),
        Index(None, "recipient_id", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "recipient_id",
            "created_at",
            postgresql_where=text("NOT is_read"),
        ),
        Index(
            "uq_notifications_like",
            "actor_id",
            "spot_id",
            unique=True,
            postgresql_where=text("type = 'like'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    type: Mapped[NotificationType]
    spot_id: Mapped[UUID] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"), index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), unique=True
    )
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class PendingPush(Base):
    """The push job deletes this row, so that a second run of the job sends nothing."""

    __tablename__ = "pending_pushes"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )


class PushToken(Base):
    """An installation's token. Ending the sign-in deletes it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    sign_in_id: Mapped[UUID] = mapped_column(
        ForeignKey("sign_ins.id", ondelete="CASCADE"), unique=True
    )
