"""Reports with a description of their subject. A report stores no copy of the content."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, exists, func, select

from hereabouts.comments.models import Comment
from hereabouts.core.database import db
from hereabouts.core.pagination import fetch_newest_first
from hereabouts.moderation.models import Report, SubjectType
from hereabouts.moderation.schemas import ReportPage, ReportSchema
from hereabouts.relationships.models import Block
from hereabouts.spots.models import Spot
from hereabouts.users.models import User


def select_report_details() -> Select[*tuple[Any, ...]]:
    subject_text = func.coalesce(
        select(func.coalesce(func.nullif(Spot.caption, ""), Spot.place_label, ""))
        .where(Report.subject_type == SubjectType.SPOT, Spot.id == Report.subject_id)
        .scalar_subquery(),
        select(Comment.text)
        .where(Report.subject_type == SubjectType.COMMENT, Comment.id == Report.subject_id)
        .scalar_subquery(),
        select(User.display_name)
        .where(Report.subject_type == SubjectType.USER)
        .correlate(Report, User)
        .scalar_subquery(),
    )
    is_reporter_blocked = exists().where(
        Block.blocker_id == User.id, Block.blocked_id == Report.reporter_id
    )
    return select(
        Report,
        User.handle.label("subject_handle"),
        subject_text.label("subject_text"),
        and_(~User.is_hidden, ~is_reporter_blocked).label("is_subject_shown"),
    ).outerjoin(User, User.id == Report.subject_user_id)


def build_report_schema(row: Any) -> ReportSchema:
    report: Report = row.Report
    return ReportSchema(
        id=report.id,
        subject_type=report.subject_type,
        subject_id=report.subject_id,
        subject_handle=row.subject_handle if row.is_subject_shown else None,
        subject_text=row.subject_text if row.is_subject_shown else None,
        reason_code=report.reason_code,
        note=report.note,
        outcome=report.outcome,
        created_at=report.created_at,
        resolved_at=report.resolved_at,
    )


def get_report(report_id: UUID) -> ReportSchema:
    row = db.session.execute(select_report_details().where(Report.id == report_id)).one()
    return build_report_schema(row)


def list_own_reports(viewer_id: UUID, cursor: str | None) -> ReportPage:
    statement = select_report_details().where(Report.reporter_id == viewer_id)
    rows, next_cursor = fetch_newest_first(statement, Report.created_at, Report.id, cursor)
    return ReportPage(items=[build_report_schema(row) for row in rows], next_cursor=next_cursor)
