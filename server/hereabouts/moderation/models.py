from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, Index, SQLColumnExpression, select
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.database import Base


class SubjectType(StrEnum):
    SPOT = auto()
    COMMENT = auto()
    USER = auto()


class ReasonCode(StrEnum):
    HOME_LOCATION = auto()
    HARASSMENT = auto()
    HATE = auto()
    SEXUAL_CONTENT = auto()
    VIOLENCE = auto()
    SELF_HARM = auto()
    CHILD_SAFETY = auto()
    IMPERSONATION = auto()
    SPAM = auto()
    OTHER = auto()


class ReportOutcome(StrEnum):
    PENDING = auto()
    CONTENT_REMOVED = auto()
    USER_SUSPENDED = auto()
    NO_VIOLATION = auto()


class ActionType(StrEnum):
    RESOLVE_REPORT = auto()
    REMOVE_SPOT = auto()
    REMOVE_COMMENT = auto()
    SUSPEND_USER = auto()
    RESTORE_USER = auto()
    DELETE_USER = auto()


class Report(Base):
    """Deleting either user's account clears that user's ids and the note."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "reporter_id", "subject_type", "subject_id"),
        Index(None, "reporter_id", "created_at", "id"),
        Index(None, "outcome", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID | None]
    subject_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """The reported user, or the author of the reported spot or comment."""
    reason_code: Mapped[ReasonCode]
    note: Mapped[str] = mapped_column(default="")
    outcome: Mapped[ReportOutcome] = mapped_column(default=ReportOutcome.PENDING)
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class ModerationAction(Base):
    """The audit log. Deleting the affected user's account clears the ids and the note."""

    __tablename__ = "moderation_actions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    action_type: Mapped[ActionType]
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    """The report, spot, comment or user that `action_type` names."""
    subject_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    moderator: Mapped[str]
    note: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)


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
