from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    select,
    union_all,
)
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="not_self"),
        Index(None, "follower_id", "created_at", "followee_id"),
        Index(None, "followee_id", "created_at", "follower_id"),
    )

    follower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    followee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="not_self"),
        Index(None, "blocked_id", "blocker_id"),
        Index(None, "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[datetime]


def exclude_blocked_users(
    viewer_id: UUID | SQLColumnExpression[UUID], user_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Build the condition that no block exists between the two users, in either direction."""
    return user_id.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer_id),
            select(Block.blocker_id).where(Block.blocked_id == viewer_id),
        )
    )
