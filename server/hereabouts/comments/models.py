from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hereabouts.core.database import Base
from hereabouts.users.models import User


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "spot_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    spot_id: Mapped[UUID] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID | None]
    text: Mapped[str]
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship()
