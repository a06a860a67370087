from uuid import UUID

from celery import shared_task

from hereabouts.spots import creation


@shared_task(name="spots.apply_transcoding_result")
def apply_transcoding_result(media_id: str) -> None:
    creation.apply_transcoding_result(UUID(media_id))
