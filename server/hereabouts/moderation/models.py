from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, SQLColumnExpression, UniqueConstraint, select
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base


class SubjectType(StrEnum):
    SPOT = auto()
    COMMENT = auto()
    USER = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "subject_type", "subject_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


def exclude_reported_subjects(
    viewer_id: UUID | SQLColumnExpression[UUID],
    subject_type: SubjectType,
    subject_id: SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Build the condition that the viewer has not reported the subject."""
    return subject_id.not_in(
        select(Report.subject_id).where(
            Report.reporter_id == viewer_id,
            Report.subject_type == subject_type,
            Report.subject_id.is_not(None),
        )
    )
