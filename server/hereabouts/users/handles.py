from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.users.models import HandleReservation, User


def is_handle_available(handle: str, account_id: UUID) -> bool:
    reservation = db.session.get(HandleReservation, handle)
    return reservation is None or reservation.account_id == account_id


def reserve_handle(handle: str, account_id: UUID) -> None:
    reserved_handle = db.session.scalar(
        insert(HandleReservation)
        .values(handle=handle, account_id=account_id)
        .on_conflict_do_nothing()
        .returning(HandleReservation.handle)
    )
    if reserved_handle is None:
        raise ApiError(
            409, "handle_taken", f"handle {handle} is taken", fields={"handle": "handle_taken"}
        )


def release_handle(account_id: UUID) -> None:
    db.session.execute(delete(HandleReservation).filter_by(account_id=account_id))


def change_handle(user: User, handle: str) -> None:
    """The caller must hold the lock on `user`'s row."""
    if user.handle_locked_until is not None:
        raise ApiError(
            409,
            "handle_locked",
            f"handle cannot change before {user.handle_locked_until.isoformat()}",
            fields={"handle": "handle_locked"},
        )
    release_handle(user.id)
    reserve_handle(handle, user.id)
    user.handle = handle
    user.handle_changed_at = get_current_time()
