"""Which notifications a recipient may see, and their API representation."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, Uuid, bindparam, func, or_, select, type_coerce

from hereabouts.comments.models import Comment
from hereabouts.core.database import db
from hereabouts.core.pagination import fetch_newest_first
from hereabouts.media.models import build_thumb_url
from hereabouts.moderation.models import SubjectType, exclude_reported_subjects
from hereabouts.notifications.models import Notification
from hereabouts.notifications.schemas import UNREAD_COUNT_MAX, NotificationPage, NotificationSchema
from hereabouts.spots.models import Spot
from hereabouts.users.models import User
from hereabouts.users.queries import match_visible_users


def select_visible_notifications(
    recipient_id: UUID | SQLColumnExpression[UUID],
) -> Select[Notification]:
    comment_id = type_coerce(Notification.comment_id, Uuid[UUID]())
    return (
        select(Notification)
        .join(User, User.id == Notification.actor_id)
        .where(
            Notification.recipient_id == recipient_id,
            match_visible_users(recipient_id),
            or_(
                comment_id.is_(None),
                exclude_reported_subjects(recipient_id, SubjectType.COMMENT, comment_id),
            ),
        )
    )


def select_notification_details(
    recipient_id: UUID | SQLColumnExpression[UUID],
) -> Select[*tuple[Any, ...]]:
    """Select the visible notifications as the rows that `build_notification_schema` takes."""
    spot_media_id = select(Spot.media_id).where(Spot.id == Notification.spot_id)
    comment_text = select(Comment.text).where(Comment.id == Notification.comment_id)
    return select_visible_notifications(recipient_id).add_columns(
        User,
        spot_media_id.scalar_subquery().label("spot_media_id"),
        comment_text.scalar_subquery().label("comment_text"),
    )


def build_notification_schema(row: Any) -> NotificationSchema:
    notification: Notification = row.Notification
    actor: User = row.User
    return NotificationSchema(
        id=notification.id,
        recipient_id=notification.recipient_id,
        actor_id=actor.id,
        actor_handle=actor.handle,
        actor_display_name=actor.display_name,
        actor_photo_url=actor.photo_url,
        type=notification.type,
        spot_id=notification.spot_id,
        spot_thumb_url=build_thumb_url(row.spot_media_id),
        comment_text=row.comment_text,
        read=notification.is_read,
        created_at=notification.created_at,
    )


# Building the statement takes longer than running it.
@cache
def build_notification_query() -> Select[*tuple[Any, ...]]:
    details = select_notification_details(bindparam("recipient_id", type_=Uuid[UUID]()))
    return details.where(Notification.id == bindparam("notification_id"))


def find_notification(recipient_id: UUID, notification_id: UUID) -> NotificationSchema | None:
    parameters = {"recipient_id": recipient_id, "notification_id": notification_id}
    row = db.session.execute(build_notification_query(), parameters).one_or_none()
    return None if row is None else build_notification_schema(row)


def count_unread_notifications(recipient_id: UUID) -> int:
    unread_notifications = (
        select_visible_notifications(recipient_id)
        .with_only_columns(Notification.actor_id)
        .where(~Notification.is_read)
        # The order makes PostgreSQL walk the partial index and stop at the limit.
        .order_by(Notification.created_at.desc())
        .limit(UNREAD_COUNT_MAX)
        .subquery()
    )
    return db.session.scalars(select(func.count()).select_from(unread_notifications)).one()


def list_notifications(viewer_id: UUID, cursor: str | None) -> NotificationPage:
    rows, next_cursor = fetch_newest_first(
        select_notification_details(viewer_id), Notification.created_at, Notification.id, cursor
    )
    return NotificationPage(
        items=[build_notification_schema(row) for row in rows],
        next_cursor=next_cursor,
        unread_count=count_unread_notifications(viewer_id),
    )
