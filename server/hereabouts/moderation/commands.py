"""`flask moderation …`"""

import getpass
import re
from collections.abc import Callable
from functools import wraps
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from hereabouts.auth.models import Account
from hereabouts.core.database import commit_transaction, db
from hereabouts.core.errors import ApiError
from hereabouts.moderation import actions, output
from hereabouts.moderation.actions import AuditDetails
from hereabouts.moderation.models import ModerationAction, Report, ReportOutcome
from hereabouts.moderation.queries import select_report_details
from hereabouts.users.models import HandleReservation
from hereabouts.users.schemas import normalize_handle

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
FINAL_OUTCOMES = [str(outcome) for outcome in ReportOutcome if outcome is not ReportOutcome.PENDING]

moderation_commands = AppGroup("moderation", help="Review reports and act on content and users.")
limit_option = click.option("--limit", type=click.IntRange(min=1), default=100, show_default=True)


def commit_recorded_action(command: Callable[..., str]) -> Callable[..., None]:
    """Pass `audit` to `command`, commit its changes, and print the message that it returns."""

    @click.option("--note", default="", help="Why, for the audit log.")
    @click.option(
        "--moderator",
        envvar="MODERATOR",
        default=getpass.getuser,
        help="Who, for the audit log. Defaults to $MODERATOR, or else the login name.",
    )
    @wraps(command)
    def run_command(moderator: str, note: str, **arguments: object) -> None:
        try:
            message = command(audit=AuditDetails(moderator, note), **arguments)
        except ApiError as error:
            raise click.ClickException(error.message) from None
        commit_transaction()
        click.echo(message)

    return run_command


def find_user_id(identifier: str) -> UUID | None:
    """`identifier` is a user's id, handle or e-mail address."""
    name = normalize_handle(identifier)
    if UUID_PATTERN.fullmatch(name):
        return UUID(name)
    if "@" in name:
        return db.session.scalar(select(Account.id).filter_by(email=name))
    return db.session.scalar(select(HandleReservation.account_id).filter_by(handle=name))


def require_user_id(identifier: str) -> UUID:
    user_id = find_user_id(identifier)
    if user_id is None:
        raise click.ClickException(f"user {identifier!r} does not exist")
    return user_id


@moderation_commands.command("list-reports")
@click.option("--resolved", is_flag=True, help="List resolved reports instead, newest first.")
@limit_option
def list_reports(resolved: bool, limit: int) -> None:
    """List pending reports, oldest first."""
    is_pending = Report.outcome == ReportOutcome.PENDING
    statement = (
        select(Report).where(~is_pending).order_by(Report.resolved_at.desc())
        if resolved
        else select(Report).where(is_pending).order_by(Report.created_at)
    )
    lines = map(output.format_report_line, db.session.scalars(statement.limit(limit)).all())
    click.echo("\n".join(lines) or "No reports.")


@moderation_commands.command("show-report")
@click.argument("report_id", type=click.UUID)
def show_report(report_id: UUID) -> None:
    """Print a report and its subject."""
    row = db.session.execute(select_report_details().where(Report.id == report_id)).one_or_none()
    if row is None:
        raise click.ClickException(f"report {report_id} does not exist")
    click.echo(output.format_report_details(row))


@moderation_commands.command("resolve-report")
@click.argument("report_id", type=click.UUID)
@click.argument("outcome", type=click.Choice(FINAL_OUTCOMES))
@commit_recorded_action
def resolve_report(report_id: UUID, outcome: str, audit: AuditDetails) -> str:
    """Close a report, and remove the content or suspend the user if the outcome says so."""
    actions.resolve_report(report_id, ReportOutcome(outcome), audit)
    return f"Resolved report {report_id} as {outcome}."


@moderation_commands.command("remove-spot")
@click.argument("id_or_link")
@commit_recorded_action
def remove_spot(id_or_link: str, audit: AuditDetails) -> str:
    """Permanently delete a spot with its media, comments and reactions."""
    match = UUID_PATTERN.search(id_or_link)
    if match is None:
        raise click.BadParameter(f"{id_or_link!r} contains no spot id", param_hint="ID_OR_LINK")
    actions.remove_spot(UUID(match[0]), audit)
    return f"Removed spot {match[0]}."


@moderation_commands.command("remove-comment")
@click.argument("comment_id", type=click.UUID)
@commit_recorded_action
def remove_comment(comment_id: UUID, audit: AuditDetails) -> str:
    """Permanently delete a comment."""
    actions.remove_comment(comment_id, audit)
    return f"Removed comment {comment_id}."


@moderation_commands.command("suspend-user")
@click.argument("user")
@commit_recorded_action
def suspend_user(user: str, audit: AuditDetails) -> str:
    """Sign out and hide USER (a handle, id or e-mail address), and refuse their sign-ins."""
    user_id = require_user_id(user)
    actions.suspend_user(user_id, audit)
    return f"Suspended {output.format_user_with_id(user_id)}."


@moderation_commands.command("restore-user")
@click.argument("user")
@commit_recorded_action
def restore_user(user: str, audit: AuditDetails) -> str:
    """End the suspension of USER. After the account's deletion, give its e-mail address."""
    name = normalize_handle(user)
    if "@" in name and find_user_id(user) is None:
        actions.restore_address(name, audit)
        return "The address can sign up again."
    user_id = require_user_id(user)
    actions.restore_user(user_id, audit)
    return f"Restored {output.format_user_with_id(user_id)}."


@moderation_commands.command("delete-user")
@click.argument("user")
@click.option("--yes", is_flag=True, help="Do not ask for confirmation.")
@commit_recorded_action
def delete_user(user: str, yes: bool, audit: AuditDetails) -> str:
    """Permanently delete the account of USER (a handle, id or e-mail address) and its data."""
    user_id = require_user_id(user)
    description = output.format_user_with_id(user_id)
    if not yes:
        click.confirm(f"Permanently delete {description}?", abort=True)
    actions.delete_user(user_id, audit)
    return f"Deleted {description}. A job now removes the data."


@moderation_commands.command("list-actions")
@limit_option
def list_actions(limit: int) -> None:
    """Print the audit log, newest first."""
    statement = select(ModerationAction).order_by(ModerationAction.created_at.desc()).limit(limit)
    lines = map(output.format_action_line, db.session.scalars(statement).all())
    click.echo("\n".join(lines) or "No actions.")
