"""Write `openapi.json` from the routes' request and response schemas."""

import json
from pathlib import Path

from dev.app import create_app
from hereabouts.core.api import api_description

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    with create_app().app_context():
        OUTPUT_PATH.write_text(json.dumps(api_description.spec, indent=2) + "\n")
