from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hereabouts.comments.models import Comment
from hereabouts.comments.queries import build_comment_schema, is_comment_visible
from hereabouts.comments.schemas import CommentRequest, CommentSchema
from hereabouts.core.context import get_current_time
from hereabouts.core.database import db
from hereabouts.core.errors import ApiError, NotFoundError
from hereabouts.core.rate_limits import consume_rate_limit
from hereabouts.notifications.models import NotificationType
from hereabouts.notifications.service import notify_spot_owner
from hereabouts.spots.locks import lock_visible_spot
from hereabouts.spots.models import Spot
from hereabouts.users.locks import lock_viewer_key


def create_comment(viewer_id: UUID, spot_id: UUID, request: CommentRequest) -> CommentSchema:
    spot = lock_visible_spot(viewer_id, spot_id)
    lock_viewer_key(viewer_id)
    comment = db.session.scalar(
        insert(Comment)
        .values(
            spot_id=spot_id,
            author_id=viewer_id,
            idempotency_key=request.idempotency_key,
            text=request.text,
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(Comment)
    )
    if comment is None:
        return build_comment_schema(get_repeated_comment(viewer_id, spot_id, request))

    consume_rate_limit("comments", viewer_id)
    spot.comment_count += 1
    notify_spot_owner(spot, viewer_id, NotificationType.COMMENT, comment.id)
    return build_comment_schema(comment)


def get_repeated_comment(viewer_id: UUID, spot_id: UUID, request: CommentRequest) -> Comment:
    comment = db.session.scalar(
        select(Comment).filter_by(
            author_id=viewer_id,
            idempotency_key=request.idempotency_key,
            spot_id=spot_id,
            text=request.text,
        )
    )
    if comment is None:
        message = f"idempotencyKey {request.idempotency_key} was used with another spot or text"
        raise ApiError(409, "idempotency_key_reused", message)
    return comment


def delete_comment(viewer_id: UUID, comment_id: UUID) -> None:
    """Let the comment's author or the spot's owner delete it, even across a block."""
    permitted_user_ids = db.session.execute(
        select(Comment.author_id, Spot.author_id).join(Spot).where(Comment.id == comment_id)
    ).one_or_none()
    if permitted_user_ids is not None and viewer_id in permitted_user_ids:
        remove_comment(comment_id)
    elif is_comment_visible(viewer_id, comment_id):
        message = f"only the author or the spot's owner can delete comment {comment_id}"
        raise ApiError(403, "forbidden", message)
    else:
        raise NotFoundError("comment", comment_id)


def remove_comment(comment_id: UUID) -> None:
    """Delete a comment and its notification without authorisation. It may be absent already."""
    spot = db.session.scalar(
        select(Spot)
        .join(Comment)
        .where(Comment.id == comment_id)
        .with_for_update(key_share=True, of=Spot)
        .execution_options(populate_existing=True)
    )
    if spot is None:
        return
    deleted_id = db.session.scalar(delete(Comment).filter_by(id=comment_id).returning(Comment.id))
    if deleted_id is not None:
        spot.comment_count -= 1
