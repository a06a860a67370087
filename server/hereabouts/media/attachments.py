"""Media belongs to at most one spot or profile, and only to its uploader's."""

from uuid import UUID

from sqlalchemy import update

from hereabouts.core.database import db
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.core.jobs import enqueue_job
from hereabouts.media.models import Media, MediaStatus


def attach_media(media_id: UUID, uploader_id: UUID) -> Media:
    media = db.session.get(Media, media_id, with_for_update=True)
    if media is None or media.uploader_id != uploader_id or media.status is MediaStatus.REMOVED:
        raise NotFoundError("media", media_id)
    if media.status is MediaStatus.FAILED:
        raise ApiError(422, "media_unreadable", f"media {media_id} could not be transcoded")
    if media.is_attached:
        raise ApiError(409, "media_already_attached", f"media {media_id} is already attached")
    media.is_attached = True
    return media


def remove_media(media_id: UUID) -> None:
    """Stop serving the media at once, and delete its files in a job."""
    db.session.execute(update(Media).filter_by(id=media_id).values(status=MediaStatus.REMOVED))
    enqueue_job("media.purge_media", media_id)
