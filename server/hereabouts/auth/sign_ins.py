"""Tokens and the server-side records that they name."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select

from hereabouts.auth.models import SignIn, SocketConnection
from hereabouts.core.context import get_current_time, get_settings
from hereabouts.core.database import db, run_after_commit
from hereabouts.core.errors import ApiError
from hereabouts.core.jobs import enqueue_job
from hereabouts.core.realtime import get_socket_server
from hereabouts.users.models import User

TOKEN_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
# Each id is a parameter, and PostgreSQL accepts at most 65,535 in a statement.
EXPIRY_BATCH_SIZE = 10_000

VIEWER_QUERY = (
    select(SignIn.account_id, User.id.is_not(None))
    .outerjoin(User, User.id == SignIn.account_id)
    .where(SignIn.id == bindparam("sign_in_id"), SignIn.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class Viewer:
    id: UUID
    sign_in_id: UUID
    has_profile: bool


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "the bearer token is missing, expired or revoked")


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(account_id: UUID) -> str:
    sign_in = SignIn(
        id=uuid4(), account_id=account_id, expires_at=get_current_time() + TOKEN_LIFETIME
    )
    db.session.add(sign_in)
    claims = {"jti": str(sign_in.id), "exp": sign_in.expires_at}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(token: str) -> Viewer:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            [TOKEN_ALGORITHM],
            options={"require": ["jti", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    sign_in_id = UUID(claims["jti"])
    parameters = {"sign_in_id": sign_in_id, "now": get_current_time()}
    row = db.session.connection().execute(VIEWER_QUERY, parameters).one_or_none()
    if row is None:
        raise UnauthorizedError
    account_id, has_profile = row
    return Viewer(id=account_id, sign_in_id=sign_in_id, has_profile=has_profile)


def revoke_sign_ins(condition: ColumnElement[bool]) -> None:
    """End each `SignIn` that matches `condition`, and disconnect its sockets."""
    # The lock makes a concurrent handshake either appear in the next query or fail.
    sign_in_ids = db.session.scalars(select(SignIn.id).where(condition).with_for_update()).all()
    socket_ids = db.session.scalars(
        select(SocketConnection.socket_id).where(SocketConnection.sign_in_id.in_(sign_in_ids))
    ).all()
    db.session.execute(delete(SignIn).where(SignIn.id.in_(sign_in_ids)))
    if socket_ids:
        run_after_commit(lambda: disconnect_sockets(*socket_ids))
        # The job repeats the disconnection in case Redis is down at the commit.
        enqueue_job("auth.disconnect_sockets", *socket_ids)


def revoke_expired_sign_ins() -> None:
    expired_ids = select(SignIn.id).where(SignIn.expires_at <= get_current_time())
    revoke_sign_ins(SignIn.id.in_(expired_ids.limit(EXPIRY_BATCH_SIZE)))


def disconnect_sockets(*socket_ids: str) -> None:
    for socket_id in socket_ids:
        get_socket_server().server.manager.disconnect(socket_id, "/")
