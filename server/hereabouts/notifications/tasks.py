from uuid import UUID

from celery import shared_task

from hereabouts.notifications import pushes


@shared_task(name="notifications.send_push")
def send_push(notification_id: str) -> None:
    pushes.send_push(UUID(notification_id))
