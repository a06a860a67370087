from uuid import UUID

from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import api_endpoint
from hereabouts.core.pagination import PageQuery
from hereabouts.spots import list_queries
from hereabouts.spots.schemas import SpotPage

blueprint = Blueprint("spot_lists", __name__)


@blueprint.get("/users/<uuid:user_id>/spots")
@api_endpoint({200: SpotPage})
def list_user_spots(user_id: UUID, query: PageQuery) -> SpotPage:
    """List a user's live spots, newest first."""
    return list_queries.list_user_spots(get_viewer().id, user_id, query.cursor)


@blueprint.get("/feed")
@api_endpoint({200: SpotPage})
def list_feed(query: PageQuery) -> SpotPage:
    """List the spots of the users whom the viewer follows, newest first."""
    return list_queries.list_feed(get_viewer().id, query.cursor)
