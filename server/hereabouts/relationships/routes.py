from uuid import UUID

from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import NO_CONTENT, NoContent, api_endpoint
from hereabouts.core.pagination import PageQuery
from hereabouts.relationships import blocks, follows
from hereabouts.users.schemas import UserPage

blueprint = Blueprint("relationships", __name__)


@blueprint.post("/users/<uuid:user_id>/follow")
@api_endpoint({204: None})
def follow_user(user_id: UUID) -> NoContent:
    """Follow a user. A repeat changes nothing."""
    follows.follow_user(get_viewer().id, user_id)
    return NO_CONTENT


@blueprint.delete("/users/<uuid:user_id>/follow")
@api_endpoint({204: None})
def unfollow_user(user_id: UUID) -> NoContent:
    """Stop following a user. A repeat changes nothing."""
    follows.unfollow_user(get_viewer().id, user_id)
    return NO_CONTENT


@blueprint.get("/users/<uuid:user_id>/followers")
@api_endpoint({200: UserPage})
def list_followers(user_id: UUID, query: PageQuery) -> UserPage:
    """List a user's followers, newest follow first."""
    return follows.list_followers(get_viewer().id, user_id, query.cursor)


@blueprint.get("/users/<uuid:user_id>/following")
@api_endpoint({200: UserPage})
def list_followees(user_id: UUID, query: PageQuery) -> UserPage:
    """List the users whom a user follows, newest follow first."""
    return follows.list_followees(get_viewer().id, user_id, query.cursor)


@blueprint.post("/users/<uuid:user_id>/block")
@api_endpoint({204: None})
def block_user(user_id: UUID) -> NoContent:
    """Hide the viewer and a user from each other, and remove the follows between them."""
    blocks.block_user(get_viewer().id, user_id)
    return NO_CONTENT


@blueprint.delete("/users/<uuid:user_id>/block")
@api_endpoint({204: None})
def unblock_user(user_id: UUID) -> NoContent:
    """Remove the viewer's block. The follows that it removed do not return."""
    blocks.unblock_user(get_viewer().id, user_id)
    return NO_CONTENT


@blueprint.get("/me/blocks")
@api_endpoint({200: UserPage})
def list_blocked_users(query: PageQuery) -> UserPage:
    """List the users whom the viewer has blocked, newest block first."""
    return blocks.list_blocked_users(get_viewer().id, query.cursor)
