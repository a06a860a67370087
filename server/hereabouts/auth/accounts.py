"""The account's row lock, which orders sign-in, profile setup, suspension and deletion."""

from uuid import UUID

from sqlalchemy import select

from hereabouts.auth.models import Account, Suspension
from hereabouts.auth.sign_ins import UnauthorizedError
from hereabouts.core.database import db
from hereabouts.core.hashing import compute_email_hash


def lock_account(account_id: UUID) -> Account | None:
    """Take this lock before any lock on the account's spots or user row."""
    return db.session.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_active_account(account_id: UUID) -> Account:
    """Raise 401 if the account was deleted after the request was authenticated."""
    account = lock_account(account_id)
    if account is None or account.is_deleted:
        raise UnauthorizedError
    return account


def find_suspension(account: Account) -> Suspension | None:
    suspension = db.session.scalar(select(Suspension).filter_by(account_id=account.id))
    if suspension is None and account.email is not None:
        return find_address_suspension(account.email)
    return suspension


def find_address_suspension(email: str) -> Suspension | None:
    email_hash = compute_email_hash(email)
    return db.session.scalar(select(Suspension).filter_by(email_hash=email_hash))
