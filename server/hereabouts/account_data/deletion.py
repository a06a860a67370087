"""The immediate effects of deleting an account. `purge.py` removes its data afterwards."""

from uuid import UUID

from sqlalchemy import select, update

from hereabouts.account_data.visibility import hide_user
from hereabouts.auth.accounts import lock_account, lock_active_account
from hereabouts.auth.codes import CodePurpose, discard_code, redeem_code
from hereabouts.auth.models import Account, SignIn
from hereabouts.auth.sign_ins import revoke_sign_ins
from hereabouts.auth.social.service import remove_identities
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.core.jobs import enqueue_job
from hereabouts.media.models import Media, MediaStatus
from hereabouts.users.handles import release_handle
from hereabouts.users.models import User


def delete_own_account(viewer_id: UUID, handle: str) -> None:
    account = lock_active_account(viewer_id)
    if db.session.get_one(User, viewer_id).handle != handle:
        message = f"handle {handle} is not the viewer's handle"
        raise ApiError(422, "handle_mismatch", message, fields={"handle": "handle_mismatch"})
    delete_account(account)


def delete_account_with_code(email: str, code: str) -> bool:
    """Return whether `email` had an account."""
    redeem_code(email, code, CodePurpose.DELETE_ACCOUNT)
    account_id = db.session.scalar(select(Account.id).filter_by(email=email))
    account = lock_account(account_id) if account_id else None
    if account is None:
        return False
    if not account.is_deleted:
        delete_account(account)
    return True


def delete_account(account: Account) -> None:
    """`account` must be locked. It may have no profile, or be suspended."""
    hide_user(account.id)
    # Without a profile there is no `is_hidden` to keep the uploads from being served.
    db.session.execute(
        update(Media)
        .filter_by(uploader_id=account.id, is_attached=False)
        .values(status=MediaStatus.REMOVED)
    )
    revoke_sign_ins(SignIn.account_id == account.id)
    remove_identities(account.id)
    release_handle(account.id)
    if account.email is not None:
        discard_code(account.email)
    account.email = None
    account.is_deleted = True
    enqueue_job("account_data.purge_account", account.id)
