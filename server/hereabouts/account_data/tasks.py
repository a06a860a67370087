from uuid import UUID

from celery import shared_task

from hereabouts.account_data import exports, purge


@shared_task(name="account_data.purge_account")
def purge_account(account_id: str) -> None:
    purge.purge_account(UUID(account_id))


@shared_task(name="account_data.build_export")
def build_export(export_id: str) -> None:
    exports.build_export(UUID(export_id))


@shared_task(name="account_data.send_export_link")
def send_export_link(export_id: str) -> None:
    exports.send_export_link(UUID(export_id))


@shared_task(name="account_data.delete_expired_exports")
def delete_expired_exports() -> None:
    exports.delete_expired_exports()
