from uuid import UUID

from sqlalchemy import select

from hereabouts.auth.sign_ins import UnauthorizedError
from hereabouts.core.database import db
from hereabouts.users.models import User


def lock_user(user_id: UUID) -> User:
    """Serialise changes to the counts of a user who is known to exist."""
    return db.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_viewer(viewer_id: UUID) -> User:
    """Serialise changes to the viewer's row with each other, suspension and deletion."""
    return require_active_viewer(
        db.session.get(User, viewer_id, with_for_update={"key_share": True}, populate_existing=True)
    )


def lock_user_pair(viewer_id: UUID, user_id: UUID) -> User | None:
    """Serialise all changes between two users, and return the row of `user_id` if it exists."""
    users = db.session.scalars(
        select(User)
        .where(User.id.in_([viewer_id, user_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    users_by_id = {user.id: user for user in users}
    require_active_viewer(users_by_id.get(viewer_id))
    return users_by_id.get(user_id)


def lock_viewer_key(viewer_id: UUID) -> User:
    """Keep the viewer's row from being deleted while the transaction adds references to it."""
    return require_active_viewer(
        db.session.get(User, viewer_id, with_for_update={"read": True, "key_share": True})
    )


def require_active_viewer(viewer: User | None) -> User:
    """Refuse a viewer who was suspended or deleted after the request was authenticated."""
    if viewer is None or viewer.is_hidden:
        raise UnauthorizedError
    return viewer
