"""The spot behind a share link, and the values that its page shows."""

import re
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import joinedload

from hereabouts.core.database import db
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.geocoding.zones import find_time_zone
from hereabouts.spots.models import RemovedSpot, Spot, SpotStatus
from hereabouts.web.formatting import format_coordinate, format_initials, format_time

# Chat apps include the punctuation that follows a link in a sentence.
LINK_ID_PATTERN = re.compile(r"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})[\W_]*", re.IGNORECASE)
MIN_SHOWN_CAPTURE_DELAY = timedelta(hours=1)


@dataclass(frozen=True)
class SpotPageText:
    title: str
    coordinate: str
    author_initials: str
    created_at: str
    captured_at: str | None


def get_public_spot(link_id: str) -> Spot:
    """Return the live spot of a share link, or raise an `ApiError` with status 404 or 410."""
    match = LINK_ID_PATTERN.fullmatch(link_id)
    if match is None:
        raise NotFoundError("spot", link_id)
    spot_id = UUID(match[1])
    spot = db.session.get(Spot, spot_id, options=[joinedload(Spot.author), joinedload(Spot.media)])
    if spot is None:
        is_removed = db.session.get(RemovedSpot, spot_id) is not None
    else:
        is_removed = spot.status is SpotStatus.DELETED or spot.author.is_hidden
    if is_removed:
        raise ApiError(410, "spot_removed", f"spot {spot_id} was removed")
    if spot is None or spot.status is not SpotStatus.LIVE:
        raise NotFoundError("spot", spot_id)
    return spot


def build_page_text(spot: Spot) -> SpotPageText:
    # Without JavaScript the visitor's time zone is unknown, so times are local to the spot.
    time_zone = find_time_zone(spot.lat, spot.lng)
    is_posted_late = spot.created_at - spot.captured_at > MIN_SHOWN_CAPTURE_DELAY
    title = f"{spot.media_type.capitalize()} by @{spot.author.handle}"
    return SpotPageText(
        title=f"{title} · {spot.place_label}" if spot.place_label else title,
        coordinate=format_coordinate(spot.lat, spot.lng),
        author_initials=format_initials(spot.author.display_name) or "@",
        created_at=format_time(spot.created_at, time_zone),
        captured_at=format_time(spot.captured_at, time_zone) if is_posted_late else None,
    )
