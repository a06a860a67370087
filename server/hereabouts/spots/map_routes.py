from flask import Blueprint, Response

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import api_endpoint
from hereabouts.spots.map_queries import fetch_pin_list_json
from hereabouts.spots.map_schemas import PinListSchema, PinQuery

blueprint = Blueprint("map", __name__)


@blueprint.get("/spots")
@api_endpoint({200: PinListSchema}, is_response_validated=False)
def list_pins(query: PinQuery) -> Response:
    """Return the newest 500 live spots in the cells, the box and the time range."""
    return Response(fetch_pin_list_json(get_viewer().id, query), mimetype="application/json")
