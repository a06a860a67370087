from flask import Blueprint

import hereabouts.geocoding.service  # noqa: F401

blueprint = Blueprint("web", __name__)
