from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.core.rate_limits import consume_rate_limit
from hereabouts.media.attachments import remove_media
from hereabouts.spots.models import RemovedSpot, Spot, SpotStatus
from hereabouts.spots.queries import get_spot
from hereabouts.users.locks import lock_user, lock_viewer


def delete_own_spot(viewer_id: UUID, spot_id: UUID) -> None:
    if get_spot(viewer_id, spot_id).author_id != viewer_id:
        raise ApiError(403, "not_spot_owner", f"only the author can delete spot {spot_id}")
    delete_spot(spot_id)


def cancel_spot_creation(author_id: UUID, idempotency_key: UUID) -> None:
    """Delete the key's spot, or mark the key as removed so that a late request creates none."""
    key = {"author_id": author_id, "idempotency_key": idempotency_key}
    spot_id_query = select(Spot.id).filter_by(**key)
    # An existing spot is locked before its author. Otherwise, wait for a creation in progress.
    if db.session.scalar(spot_id_query) is None:
        lock_viewer(author_id)
    if spot_id := db.session.scalar(spot_id_query):
        delete_spot(spot_id)
    elif db.session.scalar(select(RemovedSpot.id).filter_by(**key)) is None:
        consume_rate_limit("spots", author_id)
        db.session.execute(insert(RemovedSpot).values(id=uuid4(), **key).on_conflict_do_nothing())


def delete_spot(spot_id: UUID) -> None:
    """Delete a spot of any status with its dependent rows and media. An absent spot is ignored."""
    spot = db.session.execute(
        delete(Spot)
        .filter_by(id=spot_id)
        .returning(Spot.author_id, Spot.idempotency_key, Spot.media_id, Spot.status)
    ).one_or_none()
    if spot is None:
        return

    author = lock_user(spot.author_id)
    if spot.status is not SpotStatus.UPLOADING:
        author.spot_count -= 1
    db.session.add(
        RemovedSpot(id=spot_id, author_id=spot.author_id, idempotency_key=spot.idempotency_key)
    )
    remove_media(spot.media_id)
