"""Deletion of media. A row's deletion commits after its files are gone, so a repeat is safe."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.media.attachments import remove_media
from hereabouts.media.files import delete_files
from hereabouts.media.models import Media, MediaStatus

UNATTACHED_MEDIA_LIFETIME = timedelta(hours=24)
EXPIRY_BATCH_SIZE = 5000


def purge_media(media_id: UUID) -> None:
    """No spot or profile may reference the media."""
    # Deleting the row waits for any transaction that is still storing its files.
    db.session.execute(delete(Media).filter_by(id=media_id))
    delete_files(media_id)


def remove_expired_media() -> None:
    expired_ids = db.session.scalars(
        select(Media.id)
        .where(
            ~Media.is_attached,
            Media.created_at <= get_current_time() - UNATTACHED_MEDIA_LIFETIME,
            Media.status != MediaStatus.REMOVED,
        )
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for media_id in expired_ids:
        remove_media(media_id)
