"""The text that the moderation commands print."""

from datetime import datetime
from typing import Any
from uuid import UUID

from hereabouts.comments.models import Comment
from hereabouts.core.database import db
from hereabouts.moderation.models import ModerationAction, Report, SubjectType
from hereabouts.spots.models import build_share_url
from hereabouts.users.models import User


def escape_control_characters(text: str) -> str:
    """Keep a user's text from driving the terminal, reordering a line or starting a new one."""
    return "".join(
        character if character.isprintable() else character.encode("unicode_escape").decode()
        for character in text
    )


def format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%dT%H:%MZ}"


def format_user(user_id: UUID | None) -> str:
    user = db.session.get(User, user_id) if user_id else None
    return f"@{user.handle}" if user else "-"


def format_user_with_id(user_id: UUID | None) -> str:
    """A handle can change and pass to another user, so commands are safer with the id."""
    return f"{format_user(user_id)} {user_id}" if user_id else "-"


def format_columns(*values: object) -> str:
    return "\t".join(escape_control_characters(str(value or "-")) for value in values)


def format_report_line(report: Report) -> str:
    return format_columns(
        report.id,
        format_time(report.created_at),
        report.outcome,
        report.reason_code,
        report.subject_type,
        format_user(report.subject_user_id),
    )


def format_action_line(action: ModerationAction) -> str:
    return format_columns(
        format_time(action.created_at),
        action.moderator,
        action.action_type,
        action.target_id,
        format_user(action.subject_user_id),
        action.note,
    )


def build_subject_fields(report: Report) -> dict[str, object]:
    if report.subject_id is None:
        return {}
    if report.subject_type is SubjectType.USER:
        user = db.session.get_one(User, report.subject_id)
        return {"Bio": user.bio, "Photo": user.photo_url}
    if report.subject_type is SubjectType.SPOT:
        return {"Link": build_share_url(report.subject_id)}
    comment = db.session.get(Comment, report.subject_id)
    return {"Link": build_share_url(comment.spot_id)} if comment else {}


def format_report_details(row: Any) -> str:
    """`row` comes from `select_report_details`."""
    report: Report = row.Report
    fields = {
        "Report": report.id,
        "Filed": format_time(report.created_at),
        "Outcome": report.outcome,
        "Reason": report.reason_code,
        "Reporter": format_user(report.reporter_id),
        "Note": report.note,
        "Subject": f"{report.subject_type} {report.subject_id or '-'}",
        "User": format_user_with_id(report.subject_user_id),
        "Text": "(deleted)" if row.subject_text is None else row.subject_text,
    } | build_subject_fields(report)
    return "\n".join(f"{name + ':':<10}{format_columns(value)}" for name, value in fields.items())
