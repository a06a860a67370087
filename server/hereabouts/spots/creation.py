"""Creation of a spot, and its transition from `uploading` to `live`."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.core.rate_limits import consume_rate_limit
from hereabouts.geocoding.service import find_place_label
from hereabouts.media.attachments import attach_media, remove_media
from hereabouts.media.models import MediaStatus
from hereabouts.spots.geohash import encode_geohash
from hereabouts.spots.models import RemovedSpot, Spot, SpotStatus
from hereabouts.spots.schemas import SpotCreationRequest
from hereabouts.users.locks import lock_user, lock_viewer
from hereabouts.users.models import User

EARLIEST_CAPTURE_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def create_spot(author_id: UUID, request: SpotCreationRequest) -> tuple[Spot, bool]:
    """Return the spot of `request.idempotency_key`, and whether this call created it."""
    # The lock serialises duplicates of the request.
    author = lock_viewer(author_id)
    if existing_spot := find_spot_by_key(author_id, request.idempotency_key):
        return existing_spot, False

    consume_rate_limit("spots", author_id)
    media = attach_media(request.media_id, author_id)
    now = get_current_time()
    # A phone with a wrong clock must still be able to post.
    is_capture_time_plausible = EARLIEST_CAPTURE_TIME <= request.captured_at <= now
    spot = Spot(
        author_id=author_id,
        idempotency_key=request.idempotency_key,
        media_id=media.id,
        media_type=media.media_type,
        duration_sec=media.duration_sec,
        caption=request.caption,
        lat=request.lat,
        lng=request.lng,
        accuracy_m=request.accuracy_m,
        geohash=encode_geohash(request.lat, request.lng),
        place_label=find_place_label(request.lat, request.lng),
        status=SpotStatus.UPLOADING,
        captured_at=request.captured_at.astimezone(UTC) if is_capture_time_plausible else now,
        created_at=now,
    )
    if media.status is MediaStatus.READY:
        publish_spot(spot, author)
    db.session.add(spot)
    db.session.flush()
    return spot, True


def find_spot_by_key(author_id: UUID, idempotency_key: UUID) -> Spot | None:
    """Raise 410 if the key's spot was deleted."""
    key = {"author_id": author_id, "idempotency_key": idempotency_key}
    if removed_spot_id := db.session.scalar(select(RemovedSpot.id).filter_by(**key)):
        raise ApiError(410, "spot_removed", f"spot {removed_spot_id} was deleted")
    return db.session.scalar(select(Spot).filter_by(**key))


def publish_spot(spot: Spot, author: User) -> None:
    """`author` must be locked. `spot_count` includes hidden spots, which can become live again."""
    spot.status = SpotStatus.DELETED if author.is_hidden else SpotStatus.LIVE
    author.spot_count += 1


def apply_transcoding_result(media_id: UUID) -> None:
    """Publish the spot that waits for the media, or delete it and free its key."""
    spot = db.session.scalar(
        select(Spot).filter_by(media_id=media_id, status=SpotStatus.UPLOADING).with_for_update()
    )
    if spot is None:
        return
    if spot.media.status is MediaStatus.READY:
        publish_spot(spot, lock_user(spot.author_id))
    elif spot.media.status is MediaStatus.FAILED:
        db.session.delete(spot)
        remove_media(media_id)
