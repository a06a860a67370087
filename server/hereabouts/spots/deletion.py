from uuid import UUID

from sqlalchemy import delete

from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.media.attachments import remove_media
from hereabouts.spots.creation import lock_author
from hereabouts.spots.models import RemovedSpot, Spot, SpotStatus
from hereabouts.spots.queries import get_spot


def delete_own_spot(viewer_id: UUID, spot_id: UUID) -> None:
    if get_spot(viewer_id, spot_id).author_id != viewer_id:
        raise ApiError(403, "not_spot_owner", f"only the author can delete spot {spot_id}")
    delete_spot(spot_id)


def delete_spot(spot_id: UUID) -> None:
    """Delete a spot of any status with its dependent rows and media. An absent spot is ignored."""
    spot = db.session.execute(
        delete(Spot)
        .filter_by(id=spot_id)
        .returning(Spot.author_id, Spot.idempotency_key, Spot.media_id, Spot.status)
    ).one_or_none()
    if spot is None:
        return

    author = lock_author(spot.author_id)
    if spot.status is not SpotStatus.UPLOADING:
        author.spot_count -= 1
    db.session.add(
        RemovedSpot(id=spot_id, author_id=spot.author_id, idempotency_key=spot.idempotency_key)
    )
    remove_media(spot.media_id)
