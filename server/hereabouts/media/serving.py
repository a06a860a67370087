from uuid import UUID

from flask import Response
from sqlalchemy import bindparam, select

from hereabouts.core.context import get_integrations
from hereabouts.core.database import commit_transaction, db
from hereabouts.core.errors import NotFoundError
from hereabouts.media.models import Media, MediaFile, MediaStatus, build_storage_key
from hereabouts.users.models import User

# A shared cache would keep serving a removed spot's files.
CACHE_CONTROL = "private, max-age=86400, immutable"

# An account has no user row before profile setup.
STATUS_QUERY = (
    select(Media.status)
    .outerjoin(User, User.id == Media.uploader_id)
    .where(Media.id == bindparam("media_id"), User.is_hidden.is_not(True))
)

SERVED_FILES_BY_STATUS = {
    MediaStatus.TRANSCODING: {MediaFile.THUMBNAIL},
    MediaStatus.READY: {MediaFile.THUMBNAIL, MediaFile.PHOTO, MediaFile.VIDEO},
}


def build_file_response(media_id: UUID, file_name: str) -> Response:
    status = db.session.connection().scalar(STATUS_QUERY, {"media_id": media_id})
    if status is None or file_name not in SERVED_FILES_BY_STATUS.get(status, ()):
        raise NotFoundError("media", media_id)

    # A slow storage must not hold the connection.
    commit_transaction()
    file = MediaFile(file_name)
    mimetype = "video/mp4" if file is MediaFile.VIDEO else "image/jpeg"
    storage = get_integrations().media_storage
    response = storage.build_response(build_storage_key(media_id, file), mimetype)
    response.headers["Cache-Control"] = CACHE_CONTROL
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
