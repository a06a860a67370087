"""Filing a report, and the e-mail that announces it."""

from uuid import UUID, uuid4

from sqlalchemy import select

from hereabouts.comments.models import Comment
from hereabouts.core.context import get_current_time, get_settings
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.core.jobs import enqueue_job
from hereabouts.core.mail import send_mail
from hereabouts.core.rate_limits import consume_rate_limit
from hereabouts.moderation.models import Report, ReportOutcome, SubjectType
from hereabouts.moderation.schemas import ReportRequest
from hereabouts.spots.models import Spot, SpotStatus, build_share_url
from hereabouts.users.locks import lock_user_pair
from hereabouts.users.models import User


def find_subject_user_id(subject_type: SubjectType, subject_id: UUID) -> UUID | None:
    """Return the id of the user, or of the author of the spot or comment."""
    statements = {
        SubjectType.SPOT: select(Spot.author_id).where(
            Spot.id == subject_id, Spot.status != SpotStatus.UPLOADING
        ),
        SubjectType.COMMENT: select(Comment.author_id).where(Comment.id == subject_id),
        SubjectType.USER: select(User.id).where(User.id == subject_id),
    }
    return db.session.scalar(statements[subject_type])


def create_report(viewer_id: UUID, request: ReportRequest) -> UUID:
    """Also succeeds across a block, so that blocking a victim does not prevent the report."""
    subject_user_id = find_subject_user_id(request.subject_type, request.subject_id)
    if subject_user_id == viewer_id:
        message = f"{request.subject_type} {request.subject_id} belongs to the viewer"
        raise ApiError(422, "cannot_report_self", message)
    subject_user = lock_user_pair(viewer_id, subject_user_id) if subject_user_id else None
    if subject_user is None or subject_user.is_hidden:
        raise NotFoundError(request.subject_type, request.subject_id)

    fields = request.model_dump(by_alias=False) | {"reporter_id": viewer_id}
    if repeated_id := db.session.scalar(
        select(Report.id).filter_by(**fields, outcome=ReportOutcome.PENDING)
    ):
        return repeated_id

    consume_rate_limit("reports", viewer_id)
    report = Report(
        id=uuid4(), subject_user_id=subject_user_id, created_at=get_current_time(), **fields
    )
    db.session.add(report)
    enqueue_job("moderation.announce_report", report.id)
    return report.id


def announce_report(report_id: UUID) -> None:
    """The message contains no text of any user, because a deletion cannot reach a mailbox."""
    report = db.session.get_one(Report, report_id)
    lines = [
        f"Report: {report.id}",
        f"Subject: {report.subject_type}",
        f"Reason: {report.reason_code}",
    ]
    if report.subject_type is SubjectType.SPOT and report.subject_id is not None:
        lines.append(f"Link: {build_share_url(report.subject_id)}")
    command = f"flask --app hereabouts.wsgi moderation show-report {report.id}"
    lines += ["", f"To read it, run: {command}", ""]
    subject = f"New {report.subject_type} report: {report.reason_code}"
    send_mail(get_settings().contact_email, subject, "\n".join(lines))
