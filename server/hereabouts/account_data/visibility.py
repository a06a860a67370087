"""Hiding a user's profile and content, for suspension and account deletion."""

from uuid import UUID

from sqlalchemy import select, update

from hereabouts.core.database import db
from hereabouts.spots.models import Spot, SpotStatus
from hereabouts.users.models import User


def hide_user(user_id: UUID) -> None:
    set_user_visibility(user_id, is_hidden=True, spot_status=SpotStatus.DELETED)


def unhide_user(user_id: UUID) -> None:
    set_user_visibility(user_id, is_hidden=False, spot_status=SpotStatus.LIVE)


def set_user_visibility(user_id: UUID, *, is_hidden: bool, spot_status: SpotStatus) -> None:
    # Spots are locked before the user, as in every other transaction.
    db.session.execute(
        select(Spot.id)
        .filter_by(author_id=user_id)
        .order_by(Spot.id)
        .with_for_update(key_share=True)
    )
    db.session.execute(update(User).filter_by(id=user_id).values(is_hidden=is_hidden))
    # This statement also sees a spot that was posted while the previous one waited. The
    # transcoding job derives an uploading spot's status from `is_hidden`.
    db.session.execute(
        update(Spot)
        .where(Spot.author_id == user_id, Spot.status != SpotStatus.UPLOADING)
        .values(status=spot_status)
    )
