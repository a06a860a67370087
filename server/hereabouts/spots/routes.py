from uuid import UUID

from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import api_endpoint
from hereabouts.spots import queries
from hereabouts.spots.schemas import SpotSchema

blueprint = Blueprint("spots", __name__)


@blueprint.get("/spots/<uuid:spot_id>")
@api_endpoint({200: SpotSchema})
def get_spot(spot_id: UUID) -> SpotSchema:
    """Return a spot that is live, or the viewer's own spot that is still being transcoded."""
    return queries.get_spot(get_viewer().id, spot_id)
