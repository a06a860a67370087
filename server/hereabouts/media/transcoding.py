"""The job that converts a video that does not conform."""

import logging
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import select

from hereabouts.core.context import get_integrations
from hereabouts.core.database import acquire_advisory_lock, db
from hereabouts.core.jobs import enqueue_job
from hereabouts.media.ffmpeg_commands import FfmpegError, run_ffmpeg
from hereabouts.media.files import save_files
from hereabouts.media.models import Media, MediaFile, MediaStatus, build_storage_key
from hereabouts.media.probe import probe_video
from hereabouts.media.video_outputs import build_transcode_output

logger = logging.getLogger(__name__)

TRANSCODE_TIMEOUT_SEC = 180


def transcode_video(media_id: UUID) -> None:
    """Make the media `ready` or `failed`. A storage error propagates, and the job runs again."""
    # A duplicate of the job waits here. A row lock would also block POST /spots and deletion.
    acquire_advisory_lock(f"media:{media_id}")
    waiting_media = select(Media).filter_by(id=media_id, status=MediaStatus.TRANSCODING)
    if db.session.scalar(waiting_media) is None:
        return

    with TemporaryDirectory(prefix="hereabouts-") as directory_name:
        video_path = write_video(media_id, Path(directory_name))
        # The lock orders this job against attachment: either POST /spots reads the new status, or
        # it commits first and the next job finds its spot. Media removed meanwhile gets no file.
        media = db.session.scalar(waiting_media.with_for_update())
        if media is None:
            return
        if video_path is None:
            media.status = MediaStatus.FAILED
        else:
            save_files(media_id, {MediaFile.VIDEO: video_path})
            media.status = MediaStatus.READY
    enqueue_job("spots.apply_transcoding_result", media_id)
    enqueue_job("media.delete_original", media_id)


def write_video(media_id: UUID, output_directory: Path) -> Path | None:
    """Return None if the original is absent or cannot be transcoded."""
    storage = get_integrations().media_storage
    try:
        original = storage.open(build_storage_key(media_id, MediaFile.ORIGINAL))
    except FileNotFoundError:
        logger.warning("media %s has no original", media_id)
        return None
    input_path = output_directory / MediaFile.ORIGINAL
    with original, input_path.open("wb") as input_file:
        shutil.copyfileobj(original, input_file)

    video_path = output_directory / MediaFile.VIDEO
    try:
        output = build_transcode_output(probe_video(input_path), video_path)
        run_ffmpeg(output, timeout_sec=TRANSCODE_TIMEOUT_SEC)
    except FfmpegError as error:
        logger.warning("transcoding of media %s failed: %s", media_id, error)
        return None
    return video_path
