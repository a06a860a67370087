from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.realtime import emit_after_commit
from hereabouts.notifications.models import Notification, NotificationType
from hereabouts.notifications.pushes import enqueue_push
from hereabouts.notifications.queries import find_notification
from hereabouts.spots.models import Spot


def notify_spot_owner(
    spot: Spot, actor_id: UUID, notification_type: NotificationType, comment_id: UUID | None = None
) -> None:
    """Do nothing for the owner's own action or a repeated like. `spot` must be locked."""
    if actor_id == spot.author_id:
        return
    notification_id = db.session.scalar(
        insert(Notification)
        .values(
            recipient_id=spot.author_id,
            actor_id=actor_id,
            type=notification_type,
            spot_id=spot.id,
            comment_id=comment_id,
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    if notification_id is None:
        return
    # It is invisible if a block committed while the actor waited for the spot's lock.
    notification = find_notification(spot.author_id, notification_id)
    if notification is None:
        return
    emit_after_commit(spot.author_id, "notification:new", notification.model_dump(mode="json"))
    if spot.author.notify_enabled:
        enqueue_push(notification_id)


def mark_notifications_read(viewer_id: UUID, notification_ids: Sequence[UUID]) -> None:
    """Ignore the ids that are unknown or belong to another user."""
    unread_ids = (
        select(Notification.id)
        .where(
            Notification.id.in_(notification_ids),
            Notification.recipient_id == viewer_id,
            ~Notification.is_read,
        )
        # A locked row is being deleted or marked. Waiting could deadlock with a cascade.
        .with_for_update(key_share=True, skip_locked=True)
    )
    db.session.execute(
        update(Notification).where(Notification.id.in_(unread_ids)).values(is_read=True)
    )
