"""What a moderator can do. Each function records a `ModerationAction`."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update

from hereabouts.account_data.deletion import delete_account
from hereabouts.account_data.visibility import hide_user, unhide_user
from hereabouts.auth.accounts import find_address_suspension, find_suspension, lock_account
from hereabouts.auth.models import SignIn, Suspension
from hereabouts.auth.sign_ins import revoke_sign_ins
from hereabouts.comments import service as comments
from hereabouts.comments.models import Comment
from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.core.hashing import compute_email_hash
from hereabouts.moderation.models import (
    ActionType,
    ModerationAction,
    Report,
    ReportOutcome,
    SubjectType,
)
from hereabouts.spots.deletion import delete_spot
from hereabouts.spots.models import Spot
from hereabouts.users.models import User


@dataclass(frozen=True)
class AuditDetails:
    moderator: str
    note: str = ""


def record_action(
    action_type: ActionType, target_id: UUID | None, user_id: UUID | None, audit: AuditDetails
) -> None:
    db.session.add(
        ModerationAction(
            action_type=action_type,
            target_id=target_id,
            subject_user_id=user_id,
            moderator=audit.moderator,
            note=audit.note,
            created_at=get_current_time(),
        )
    )


def close_pending_reports(subject_id: UUID, outcome: ReportOutcome) -> None:
    db.session.execute(
        update(Report)
        .filter_by(subject_id=subject_id, outcome=ReportOutcome.PENDING)
        .values(outcome=outcome, resolved_at=get_current_time())
    )


def remove_spot(spot_id: UUID, audit: AuditDetails) -> None:
    author_id = db.session.scalar(select(Spot.author_id).filter_by(id=spot_id))
    if author_id is None:
        raise NotFoundError("spot", spot_id)
    delete_spot(spot_id)
    close_pending_reports(spot_id, ReportOutcome.CONTENT_REMOVED)
    record_action(ActionType.REMOVE_SPOT, spot_id, author_id, audit)


def remove_comment(comment_id: UUID, audit: AuditDetails) -> None:
    author_id = db.session.scalar(select(Comment.author_id).filter_by(id=comment_id))
    if author_id is None:
        raise NotFoundError("comment", comment_id)
    comments.remove_comment(comment_id)
    close_pending_reports(comment_id, ReportOutcome.CONTENT_REMOVED)
    record_action(ActionType.REMOVE_COMMENT, comment_id, author_id, audit)


def suspend_user(user_id: UUID, audit: AuditDetails) -> None:
    """Reports of the user's content stay pending, because a restore would show it again."""
    account = lock_account(user_id)
    if account is None or account.is_deleted or db.session.get(User, user_id) is None:
        raise NotFoundError("user", user_id)
    if find_suspension(account) is None:
        email_hash = compute_email_hash(account.email) if account.email else None
        db.session.add(
            Suspension(account_id=user_id, email_hash=email_hash, created_at=get_current_time())
        )
        hide_user(user_id)
        revoke_sign_ins(SignIn.account_id == user_id)
    close_pending_reports(user_id, ReportOutcome.USER_SUSPENDED)
    record_action(ActionType.SUSPEND_USER, user_id, user_id, audit)


def restore_user(user_id: UUID, audit: AuditDetails) -> None:
    account = lock_account(user_id)
    suspension = find_suspension(account) if account else None
    if account is None or suspension is None:
        raise ApiError(409, "not_suspended", f"user {user_id} is not suspended")
    db.session.delete(suspension)
    if not account.is_deleted:
        unhide_user(user_id)
    record_action(ActionType.RESTORE_USER, user_id, user_id, audit)


def restore_address(email: str, audit: AuditDetails) -> None:
    """Let the address of a suspended account that was since deleted sign up again."""
    suspension = find_address_suspension(email)
    if suspension is None:
        raise ApiError(409, "not_suspended", f"address {email} is not suspended")
    db.session.delete(suspension)
    record_action(ActionType.RESTORE_USER, None, None, audit)


def delete_user(user_id: UUID, audit: AuditDetails) -> None:
    """Delete the account as its user would. A suspension stays in force for its address."""
    account = lock_account(user_id)
    if account is None or account.is_deleted:
        raise NotFoundError("user", user_id)
    delete_account(account)
    # The record has no ids, like every record of a deleted account.
    record_action(ActionType.DELETE_USER, None, None, audit)


def resolve_report(report_id: UUID, outcome: ReportOutcome, audit: AuditDetails) -> None:
    """Also perform what `outcome` states, so that the reporter is told the truth."""
    report = db.session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report", report_id)
    if report.outcome is not ReportOutcome.PENDING:
        raise ApiError(409, "report_resolved", f"report {report_id} is already {report.outcome}")

    if outcome is ReportOutcome.CONTENT_REMOVED:
        remove_reported_content(report, audit)
    elif outcome is ReportOutcome.USER_SUSPENDED:
        if report.subject_user_id is None:
            message = f"the user of report {report_id} deleted the account; use content_removed"
            raise ApiError(409, "user_deleted", message)
        suspend_user(report.subject_user_id, audit)
    report.outcome = outcome
    report.resolved_at = get_current_time()
    record_action(ActionType.RESOLVE_REPORT, report_id, report.subject_user_id, audit)


def remove_reported_content(report: Report, audit: AuditDetails) -> None:
    """Do nothing if the author has already deleted the content or the account."""
    if report.subject_id is None:
        return
    if report.subject_type is SubjectType.USER:
        message = f"report {report.id} is about a user; use user_suspended or no_violation"
        raise ApiError(409, "not_content", message)
    remove_content = remove_spot if report.subject_type is SubjectType.SPOT else remove_comment
    with suppress(NotFoundError):
        remove_content(report.subject_id, audit)
