from uuid import UUID

from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.comments import queries, service
from hereabouts.comments.schemas import CommentPage, CommentRequest, CommentSchema
from hereabouts.core.api import NO_CONTENT, NoContent, api_endpoint
from hereabouts.core.pagination import PageQuery

blueprint = Blueprint("comments", __name__)


@blueprint.get("/spots/<uuid:spot_id>/comments")
@api_endpoint({200: CommentPage})
def list_comments(spot_id: UUID, query: PageQuery) -> CommentPage:
    """List a spot's comments, newest first."""
    return queries.list_comments(get_viewer().id, spot_id, query.cursor)


@blueprint.post("/spots/<uuid:spot_id>/comments")
@api_endpoint({201: CommentSchema})
def create_comment(spot_id: UUID, json: CommentRequest) -> tuple[CommentSchema, int]:
    """Comment on a spot."""
    return service.create_comment(get_viewer().id, spot_id, json), 201


@blueprint.delete("/comments/<uuid:comment_id>")
@api_endpoint({204: None})
def delete_comment(comment_id: UUID) -> NoContent:
    """Delete the viewer's comment, or any comment on the viewer's spot."""
    service.delete_comment(get_viewer().id, comment_id)
    return NO_CONTENT
