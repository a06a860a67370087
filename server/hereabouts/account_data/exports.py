"""The life cycle of a data export: request, archive, e-mailed link, download and expiry."""

import hmac
from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID, uuid4

from flask import Response
from sqlalchemy import delete, select

from hereabouts.account_data.archive import write_archive
from hereabouts.account_data.models import DataExport
from hereabouts.auth.models import Account
from hereabouts.core.context import build_public_url, get_current_time, get_integrations
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.core.hashing import compute_keyed_hash
from hereabouts.core.jobs import enqueue_job
from hereabouts.core.mail import send_mail
from hereabouts.core.rate_limits import consume_rate_limit
from hereabouts.users.locks import lock_viewer_key

EXPORT_LIFETIME_DAYS = 3
EXPIRY_BATCH_SIZE = 1000


def build_export_key(export_id: UUID) -> str:
    return f"exports/{export_id}.zip"


def sign_export_id(export_id: UUID) -> str:
    return compute_keyed_hash("export", str(export_id))


def request_export(viewer_id: UUID) -> None:
    if lock_viewer_key(viewer_id).email is None:
        raise ApiError(409, "email_required", "the account has no e-mail address for the link")
    consume_rate_limit("exports", viewer_id)
    export = DataExport(id=uuid4(), user_id=viewer_id)
    db.session.add(export)
    enqueue_job("account_data.build_export", export.id)


def build_export(export_id: UUID) -> None:
    pending_export = select(DataExport).filter_by(id=export_id, expires_at=None)
    export = db.session.scalar(pending_export)
    if export is None:
        return

    with TemporaryFile(prefix="hereabouts-") as archive_file:
        write_archive(export.user_id, archive_file)
        # An export that the account's deletion removed meanwhile gets no file.
        if db.session.scalar(pending_export.with_for_update()) is None:
            return
        archive_file.seek(0)
        get_integrations().media_storage.save(build_export_key(export_id), archive_file)
    export.expires_at = get_current_time() + timedelta(days=EXPORT_LIFETIME_DAYS)
    enqueue_job("account_data.send_export_link", export_id)


def find_export_recipient(export_id: UUID) -> str | None:
    """Return None if the export has expired or its account was deleted."""
    return db.session.scalar(
        select(Account.email)
        .join(DataExport, DataExport.user_id == Account.id)
        .where(DataExport.id == export_id, DataExport.expires_at > get_current_time())
    )


def send_export_link(export_id: UUID) -> None:
    recipient = find_export_recipient(export_id)
    if recipient is None:
        return
    link = build_public_url(f"/exports/{export_id}?signature={sign_export_id(export_id)}")
    send_mail(
        recipient,
        "Your Hereabouts data is ready",
        f"Download your profile, spots, photos, videos and activity:\n\n{link}\n\n"
        f"The link works for {EXPORT_LIFETIME_DAYS} days, and then we delete the file.\n"
        "It shows everywhere you've posted from, so don't share it.\n",
    )


def build_download_response(export_id: UUID, signature: str) -> Response:
    if not hmac.compare_digest(signature.encode(), sign_export_id(export_id).encode()):
        raise NotFoundError("export", export_id)
    if find_export_recipient(export_id) is None:
        raise ApiError(410, "export_expired", f"export {export_id} has expired")
    storage = get_integrations().media_storage
    response = storage.build_response(build_export_key(export_id), "application/zip")
    response.headers.set("Content-Disposition", "attachment", filename="hereabouts-data.zip")
    response.headers["Cache-Control"] = "no-store"
    return response


def delete_export(export_id: UUID) -> None:
    # Deleting the row waits for a job that is storing the file.
    db.session.execute(delete(DataExport).filter_by(id=export_id))
    get_integrations().media_storage.delete(build_export_key(export_id))


def delete_expired_exports() -> None:
    expired_ids = db.session.scalars(
        select(DataExport.id)
        .where(DataExport.expires_at <= get_current_time())
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for export_id in expired_ids:
        delete_export(export_id)
