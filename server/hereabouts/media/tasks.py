from uuid import UUID

from celery import shared_task

from hereabouts.media import purge


@shared_task(name="media.purge_media")
def purge_media(media_id: str) -> None:
    purge.purge_media(UUID(media_id))


@shared_task(name="media.remove_expired_media")
def remove_expired_media() -> None:
    purge.remove_expired_media()
