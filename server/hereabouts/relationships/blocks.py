from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.core.pagination import fetch_newest_first
from hereabouts.relationships.follows import remove_follow
from hereabouts.relationships.models import Block
from hereabouts.users.locks import lock_user_pair
from hereabouts.users.models import User
from hereabouts.users.queries import build_user_page, select_user_details
from hereabouts.users.schemas import UserPage


def block_user(viewer_id: UUID, user_id: UUID) -> None:
    """Also succeeds if `user_id` has blocked the viewer, so that each side controls its block."""
    if user_id == viewer_id:
        raise ApiError(422, "cannot_block_self", f"user {user_id} is the viewer")
    user = lock_user_pair(viewer_id, user_id)
    if user is None or user.is_hidden:
        raise NotFoundError("user", user_id)
    db.session.execute(
        insert(Block)
        .values(blocker_id=viewer_id, blocked_id=user_id, created_at=get_current_time())
        .on_conflict_do_nothing()
    )
    remove_follow(viewer_id, user_id)
    remove_follow(user_id, viewer_id)


def unblock_user(viewer_id: UUID, user_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=viewer_id, blocked_id=user_id))


def list_blocked_users(viewer_id: UUID, cursor: str | None) -> UserPage:
    statement = (
        select_user_details(viewer_id)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == viewer_id, ~User.is_hidden)
    )
    return build_user_page(
        *fetch_newest_first(statement, Block.created_at, Block.blocked_id, cursor)
    )
