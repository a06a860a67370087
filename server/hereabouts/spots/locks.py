from uuid import UUID

from sqlalchemy import Uuid, bindparam, select

from hereabouts.core.database import db
from hereabouts.core.errors import NotFoundError
from hereabouts.spots.models import Spot
from hereabouts.spots.queries import match_visible_spots

LOCK_QUERY = (
    select(Spot)
    .where(
        Spot.id == bindparam("spot_id"),
        match_visible_spots(bindparam("viewer_id", type_=Uuid[UUID]())),
    )
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_visible_spot(viewer_id: UUID, spot_id: UUID) -> Spot:
    """Serialise changes to a spot's counts with each other and with the spot's deletion."""
    spot = db.session.scalar(LOCK_QUERY, {"viewer_id": viewer_id, "spot_id": spot_id})
    if spot is None:
        raise NotFoundError("spot", spot_id)
    return spot
