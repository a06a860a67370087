from celery import shared_task

from hereabouts.core import jobs


@shared_task(name="core.republish_overdue_jobs")
def republish_overdue_jobs() -> None:
    jobs.republish_overdue_jobs()
