from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base


class ReactionValue(StrEnum):
    LIKE = auto()
    DISLIKE = auto()


class Reaction(Base):
    __tablename__ = "reactions"

    spot_id: Mapped[UUID] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    value: Mapped[ReactionValue]
    updated_at: Mapped[datetime]
