"""Which users a viewer may see, and their API representation."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, select
from sqlalchemy.orm import aliased

from hereabouts.core.database import db
from hereabouts.core.errors import NotFoundError
from hereabouts.relationships.models import Follow, exclude_blocked_users
from hereabouts.users.models import User
from hereabouts.users.schemas import UserPage, UserSchema

# The alias keeps the subquery independent of a `Follow` in the enclosing statement.
ViewerFollow = aliased(Follow, name="viewer_follows")


def match_visible_users(viewer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(~User.is_hidden, exclude_blocked_users(viewer_id, User.id))


def select_user_details(viewer_id: UUID) -> Select[User, bool]:
    """Select the arguments of `build_user_schema`. The caller adds the visibility condition."""
    is_following = exists().where(
        ViewerFollow.follower_id == viewer_id, ViewerFollow.followee_id == User.id
    )
    return select(User, is_following.label("is_following"))


def build_user_schema(user: User, is_following: bool) -> UserSchema:
    schema = UserSchema.model_validate(user)
    schema.is_following = is_following
    return schema


def build_user_page(rows: Sequence[Any], next_cursor: str | None) -> UserPage:
    items = [build_user_schema(row.User, row.is_following) for row in rows]
    return UserPage(items=items, next_cursor=next_cursor)


def get_user(viewer_id: UUID, user_id: UUID) -> UserSchema:
    row = db.session.execute(
        select_user_details(viewer_id).where(User.id == user_id, match_visible_users(viewer_id))
    ).one_or_none()
    if row is None:
        raise NotFoundError("user", user_id)
    return build_user_schema(*row)


def require_visible_user(viewer_id: UUID, user_id: UUID) -> None:
    is_visible = exists().where(User.id == user_id, match_visible_users(viewer_id))
    if not db.session.scalar(select(is_visible)):
        raise NotFoundError("user", user_id)
