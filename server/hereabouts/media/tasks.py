from uuid import UUID

from celery import shared_task

from hereabouts.media import purge, transcoding
from hereabouts.media.files import delete_files
from hereabouts.media.models import MediaFile


@shared_task(name="media.purge_media")
def purge_media(media_id: str) -> None:
    purge.purge_media(UUID(media_id))


@shared_task(name="media.remove_expired_media")
def remove_expired_media() -> None:
    purge.remove_expired_media()


@shared_task(name="media.transcode_video")
def transcode_video(media_id: str) -> None:
    transcoding.transcode_video(UUID(media_id))


@shared_task(name="media.delete_original")
def delete_original(media_id: str) -> None:
    delete_files(UUID(media_id), [MediaFile.ORIGINAL])
