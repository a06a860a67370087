from datetime import datetime
from typing import Annotated
from uuid import UUID

from hereabouts.core.pagination import Page
from hereabouts.core.schemas import Schema, StorableText, constrain_text
from hereabouts.moderation.models import ReasonCode, ReportOutcome, SubjectType


class ReportRequest(Schema):
    """Repeating a pending report returns it and creates nothing."""

    subject_type: SubjectType
    subject_id: UUID
    reason_code: ReasonCode
    note: Annotated[str, constrain_text(0, 500), StorableText] = ""


class ReportSchema(Schema):
    """`subjectHandle` names the reported user or the author. `subjectText` is the spot's caption
    or else its place label, the comment's text, or the user's display name. Each is null once its
    source is deleted or hidden from the reporter.
    """

    id: UUID
    subject_type: SubjectType
    subject_id: UUID | None
    subject_handle: str | None
    subject_text: str | None
    reason_code: ReasonCode
    note: str
    outcome: ReportOutcome
    created_at: datetime
    resolved_at: datetime | None


class ReportPage(Page[ReportSchema]):
    pass
