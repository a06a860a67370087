"""Push tokens, and the delivery of notifications through the `PushGateway`."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hereabouts.auth.models import SignIn
from hereabouts.auth.sign_ins import UnauthorizedError
from hereabouts.core.context import get_integrations
from hereabouts.core.database import db
from hereabouts.core.jobs import enqueue_job
from hereabouts.notifications.models import Notification, PendingPush, PushToken
from hereabouts.notifications.queries import find_notification
from hereabouts.users.models import User


def register_push_token(sign_in_id: UUID, token: str) -> None:
    """Make `token` the only token of the sign-in, taking it over from any other sign-in."""
    # The lock serialises the registration with another one and with sign-out.
    if db.session.get(SignIn, sign_in_id, with_for_update={"key_share": True}) is None:
        raise UnauthorizedError
    db.session.execute(delete(PushToken).filter_by(sign_in_id=sign_in_id))
    db.session.execute(
        insert(PushToken)
        .values(token=token, sign_in_id=sign_in_id)
        .on_conflict_do_update(index_elements=[PushToken.token], set_={"sign_in_id": sign_in_id})
    )
    get_integrations().push_gateway.register(token)


def enqueue_push(notification_id: UUID) -> None:
    db.session.add(PendingPush(notification_id=notification_id))
    enqueue_job("notifications.send_push", notification_id)


def send_push(notification_id: UUID) -> None:
    """Send the push if the recipient still has pushes enabled and can see the notification."""
    claimed_id = db.session.scalar(
        delete(PendingPush)
        .filter_by(notification_id=notification_id)
        .returning(PendingPush.notification_id)
    )
    if claimed_id is None:
        return
    recipient_id = db.session.scalar(
        select(User.id)
        .join(Notification, Notification.recipient_id == User.id)
        .where(Notification.id == notification_id, User.notify_enabled, ~User.is_hidden)
    )
    if recipient_id is None:
        return
    notification = find_notification(recipient_id, notification_id)
    if notification is not None:
        get_integrations().push_gateway.send(recipient_id, notification.model_dump(mode="json"))
