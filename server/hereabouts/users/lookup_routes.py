from uuid import UUID

from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import api_endpoint
from hereabouts.users import queries, search
from hereabouts.users.schemas import UserPage, UserSchema, UserSearchQuery

blueprint = Blueprint("user_lookup", __name__)


@blueprint.get("/users/search")
@api_endpoint({200: UserPage})
def search_users(query: UserSearchQuery) -> UserPage:
    """List the users whose handle or name starts with `q`, ignoring case and accents."""
    return search.search_users(get_viewer().id, query.q, query.cursor)


@blueprint.get("/users/<uuid:user_id>")
@api_endpoint({200: UserSchema})
def get_user(user_id: UUID) -> UserSchema:
    """Return a user's public profile."""
    return queries.get_user(get_viewer().id, user_id)
