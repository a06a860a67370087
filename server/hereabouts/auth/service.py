from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from hereabouts.auth.accounts import find_suspension, lock_active_account
from hereabouts.auth.codes import CodePurpose, redeem_code
from hereabouts.auth.models import Account, SignIn
from hereabouts.auth.schemas import SignInSchema
from hereabouts.auth.sign_ins import issue_token, revoke_sign_ins
from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.users.models import User
from hereabouts.users.schemas import OwnUserSchema


def get_or_create_account_id(email: str) -> UUID:
    return db.session.execute(
        insert(Account)
        .values(email=email, created_at=get_current_time())
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    ).scalar_one()


def start_sign_in(account_id: UUID) -> SignInSchema:
    """Raise 403 if the account or its address is suspended."""
    if find_suspension(lock_active_account(account_id)) is not None:
        raise ApiError(403, "account_suspended", "the account is suspended")
    user = db.session.get(User, account_id)
    return SignInSchema(
        token=issue_token(account_id),
        user=OwnUserSchema.model_validate(user) if user else None,
    )


def sign_in_with_code(email: str, code: str) -> SignInSchema:
    redeem_code(email, code, CodePurpose.SIGN_IN)
    return start_sign_in(get_or_create_account_id(email))


def sign_out(sign_in_id: UUID) -> None:
    revoke_sign_ins(SignIn.id == sign_in_id)
