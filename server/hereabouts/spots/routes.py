from uuid import UUID

from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import NO_CONTENT, NoContent, api_endpoint
from hereabouts.spots import creation, deletion, queries
from hereabouts.spots.schemas import SpotCreationRequest, SpotSchema

blueprint = Blueprint("spots", __name__)


@blueprint.post("/spots")
@api_endpoint({200: SpotSchema, 201: SpotSchema})
def create_spot(json: SpotCreationRequest) -> tuple[SpotSchema, int]:
    """Pin uploaded media. A repeated `idempotencyKey` answers 200, or 410 after deletion."""
    viewer_id = get_viewer().id
    spot, is_created = creation.create_spot(viewer_id, json)
    return queries.get_spot(viewer_id, spot.id), 201 if is_created else 200


@blueprint.delete("/spot-creations/<uuid:idempotency_key>")
@api_endpoint({204: None})
def cancel_spot_creation(idempotency_key: UUID) -> NoContent:
    """Leave the viewer no spot with this key, whether its `POST /spots` has arrived or not."""
    deletion.cancel_spot_creation(get_viewer().id, idempotency_key)
    return NO_CONTENT


@blueprint.delete("/spots/<uuid:spot_id>")
@api_endpoint({204: None})
def delete_spot(spot_id: UUID) -> NoContent:
    """Delete the viewer's spot with its media, reactions, comments and notifications."""
    deletion.delete_own_spot(get_viewer().id, spot_id)
    return NO_CONTENT


@blueprint.get("/spots/<uuid:spot_id>")
@api_endpoint({200: SpotSchema})
def get_spot(spot_id: UUID) -> SpotSchema:
    """Return a spot that is live, or the viewer's own spot that is still being transcoded."""
    return queries.get_spot(get_viewer().id, spot_id)
