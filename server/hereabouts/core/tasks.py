from uuid import UUID

from celery import shared_task

from hereabouts.core import jobs


@shared_task(name="core.run_job")
def run_job(job_id: str) -> None:
    jobs.run_job(UUID(job_id))


@shared_task(name="core.republish_overdue_jobs")
def republish_overdue_jobs() -> None:
    jobs.republish_overdue_jobs()
