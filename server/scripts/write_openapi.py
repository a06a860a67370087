"""Write `openapi.json` from the routes' request and response schemas."""

import json
from pathlib import Path

from dev.app import create_app
from hereabouts.core.api import api_description
from hereabouts.reactions.schemas import ReactionUpdateSchema

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    with create_app().app_context():
        description = api_description.spec
    # No route refers to this socket payload. The other events carry a `Notification`.
    description["components"]["schemas"]["ReactionUpdate"] = ReactionUpdateSchema.model_json_schema(
        mode="serialization"
    )
    OUTPUT_PATH.write_text(json.dumps(description, indent=2) + "\n")
