"""Which comments a viewer may see, and their API representation."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from hereabouts.comments.models import Comment
from hereabouts.comments.schemas import CommentPage, CommentSchema
from hereabouts.core.database import db
from hereabouts.core.errors import NotFoundError
from hereabouts.core.pagination import fetch_newest_first
from hereabouts.moderation.models import SubjectType, exclude_reported_subjects
from hereabouts.spots.queries import is_spot_visible
from hereabouts.users.queries import match_visible_users


def select_visible_comments(viewer_id: UUID) -> Select[Comment]:
    """The caller checks that the viewer may see the comments' spot."""
    return (
        select(Comment)
        .join(Comment.author)
        .options(contains_eager(Comment.author))
        .where(
            match_visible_users(viewer_id),
            exclude_reported_subjects(viewer_id, SubjectType.COMMENT, Comment.id),
        )
    )


def is_comment_visible(viewer_id: UUID, comment_id: UUID) -> bool:
    comment = db.session.scalar(select_visible_comments(viewer_id).where(Comment.id == comment_id))
    return comment is not None and is_spot_visible(viewer_id, comment.spot_id)


def build_comment_schema(comment: Comment) -> CommentSchema:
    return CommentSchema(
        id=comment.id,
        spot_id=comment.spot_id,
        author_id=comment.author_id,
        author_handle=comment.author.handle,
        author_display_name=comment.author.display_name,
        author_photo_url=comment.author.photo_url,
        text=comment.text,
        created_at=comment.created_at,
    )


def list_comments(viewer_id: UUID, spot_id: UUID, cursor: str | None) -> CommentPage:
    if not is_spot_visible(viewer_id, spot_id):
        raise NotFoundError("spot", spot_id)
    statement = select_visible_comments(viewer_id).where(Comment.spot_id == spot_id)
    rows, next_cursor = fetch_newest_first(statement, Comment.created_at, Comment.id, cursor)
    items = [build_comment_schema(row.Comment) for row in rows]
    return CommentPage(items=items, next_cursor=next_cursor)
