from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base


class PendingJob(Base):
    """A job that was committed with the change that caused it and has not yet succeeded."""

    __tablename__ = "pending_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    task_name: Mapped[str]
    arguments: Mapped[list[str]] = mapped_column(ARRAY(Text))
    attempt_count: Mapped[int] = mapped_column(default=0)
    republish_at: Mapped[datetime] = mapped_column(index=True)
