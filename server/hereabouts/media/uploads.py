"""Acceptance of an uploaded file."""

import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID, uuid4

from hereabouts.auth.accounts import lock_active_account
from hereabouts.auth.sign_ins import UnauthorizedError
from hereabouts.core.context import get_current_time
from hereabouts.core.database import commit_transaction, db
from hereabouts.core.jobs import enqueue_job
from hereabouts.media.attachments import remove_media
from hereabouts.media.files import save_files
from hereabouts.media.limits import UPLOAD_MAX_BYTES, UnreadableMediaError, UploadTooLargeError
from hereabouts.media.models import Media, MediaFile, MediaStatus
from hereabouts.media.photos import process_photo
from hereabouts.media.processed import ProcessedMedia
from hereabouts.media.videos import process_video


def accept_upload(uploader_id: UUID, source: IO[bytes]) -> Media:
    """Process and store `source`.

    Unlike other services, this one commits: the row must be durable before the first file is
    stored, so that a purge finds the files even if the process is killed.
    """
    with TemporaryDirectory(prefix="hereabouts-") as directory_name:
        input_path = Path(directory_name, MediaFile.ORIGINAL)
        with input_path.open("wb") as input_file:
            shutil.copyfileobj(source, input_file)
        processed = process_file(input_path, Path(directory_name))

        # The account can be deleted during a slow upload.
        lock_active_account(uploader_id)
        media = create_media(uploader_id, processed)
        commit_transaction()
        # The lock keeps an account's deletion from purging the row while its files are written.
        if db.session.get(Media, media.id, with_for_update=True) is None:
            raise UnauthorizedError
        try:
            store_media(media, processed)
        except Exception:
            remove_media(media.id)
            commit_transaction()
            raise
    return media


def process_file(input_path: Path, output_directory: Path) -> ProcessedMedia:
    """Identify the file by its content, check its limits and write the files to store."""
    byte_count = input_path.stat().st_size
    if byte_count == 0:
        raise UnreadableMediaError("it is empty")
    if byte_count > UPLOAD_MAX_BYTES:
        raise UploadTooLargeError
    processed = process_photo(input_path, output_directory)
    return processed or process_video(input_path, output_directory)


def create_media(uploader_id: UUID, processed: ProcessedMedia) -> Media:
    media = Media(
        id=uuid4(),
        uploader_id=uploader_id,
        media_type=processed.media_type,
        status=MediaStatus.STORING,
        width=processed.size[0],
        height=processed.size[1],
        duration_sec=processed.duration_sec,
        created_at=get_current_time(),
    )
    db.session.add(media)
    return media


def store_media(media: Media, processed: ProcessedMedia) -> None:
    save_files(media.id, processed.paths)
    if MediaFile.ORIGINAL in processed.paths:
        media.status = MediaStatus.TRANSCODING
        enqueue_job("media.transcode_video", media.id)
    else:
        media.status = MediaStatus.READY
