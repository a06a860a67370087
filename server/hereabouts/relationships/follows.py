from uuid import UUID

from sqlalchemy import SQLColumnExpression, delete, update

from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError
from hereabouts.core.pagination import fetch_newest_first
from hereabouts.core.rate_limits import consume_rate_limit
from hereabouts.relationships.models import Follow
from hereabouts.users.locks import lock_user_pair
from hereabouts.users.models import User
from hereabouts.users.queries import (
    build_user_page,
    match_visible_users,
    require_visible_user,
    select_user_details,
)
from hereabouts.users.schemas import UserPage


def follow_user(viewer_id: UUID, user_id: UUID) -> None:
    if user_id == viewer_id:
        raise ApiError(422, "cannot_follow_self", f"user {user_id} is the viewer")
    lock_user_pair(viewer_id, user_id)
    # A separate statement after the lock sees a block that committed during the wait.
    require_visible_user(viewer_id, user_id)
    if db.session.get(Follow, (viewer_id, user_id)) is not None:
        return
    consume_rate_limit("follows", viewer_id)
    db.session.add(
        Follow(follower_id=viewer_id, followee_id=user_id, created_at=get_current_time())
    )
    adjust_follow_counts(viewer_id, user_id, 1)


def unfollow_user(viewer_id: UUID, user_id: UUID) -> None:
    lock_user_pair(viewer_id, user_id)
    remove_follow(viewer_id, user_id)


def remove_follow(follower_id: UUID, followee_id: UUID) -> None:
    """The caller must hold the locks on both users' rows."""
    deleted_id = db.session.scalar(
        delete(Follow)
        .filter_by(follower_id=follower_id, followee_id=followee_id)
        .returning(Follow.followee_id)
    )
    if deleted_id is not None:
        adjust_follow_counts(follower_id, followee_id, -1)


def adjust_follow_counts(follower_id: UUID, followee_id: UUID, delta: int) -> None:
    db.session.execute(
        update(User).filter_by(id=follower_id).values(following_count=User.following_count + delta)
    )
    db.session.execute(
        update(User).filter_by(id=followee_id).values(follower_count=User.follower_count + delta)
    )


def list_followers(viewer_id: UUID, user_id: UUID, cursor: str | None) -> UserPage:
    return list_related_users(viewer_id, user_id, Follow.followee_id, Follow.follower_id, cursor)


def list_followees(viewer_id: UUID, user_id: UUID, cursor: str | None) -> UserPage:
    return list_related_users(viewer_id, user_id, Follow.follower_id, Follow.followee_id, cursor)


def list_related_users(
    viewer_id: UUID,
    user_id: UUID,
    filter_column: SQLColumnExpression[UUID],
    listed_column: SQLColumnExpression[UUID],
    cursor: str | None,
) -> UserPage:
    """List the `listed_column` side of the follows whose `filter_column` is `user_id`."""
    require_visible_user(viewer_id, user_id)
    statement = (
        select_user_details(viewer_id)
        .join(Follow, listed_column == User.id)
        .where(filter_column == user_id, match_visible_users(viewer_id))
    )
    return build_user_page(*fetch_newest_first(statement, Follow.created_at, listed_column, cursor))
