from uuid import UUID

from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import api_endpoint
from hereabouts.reactions import service
from hereabouts.reactions.schemas import ReactionRequest, ReactionStateSchema

blueprint = Blueprint("reactions", __name__)


@blueprint.post("/spots/<uuid:spot_id>/reaction")
@api_endpoint({200: ReactionStateSchema})
def set_reaction(spot_id: UUID, json: ReactionRequest) -> ReactionStateSchema:
    """Set the viewer's reaction to a spot. A repeat changes nothing."""
    return service.set_reaction(get_viewer().id, spot_id, json.value)
