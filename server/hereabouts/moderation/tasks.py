from uuid import UUID

from celery import shared_task

from hereabouts.moderation import reports


@shared_task(name="moderation.announce_report")
def announce_report(report_id: str) -> None:
    reports.announce_report(UUID(report_id))
