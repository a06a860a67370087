from flask import Blueprint

from hereabouts.core.api import NO_CONTENT, Access, NoContent, api_endpoint

blueprint = Blueprint("core", __name__)


@blueprint.get("/ping")
@api_endpoint({204: None}, access=Access.PUBLIC)
def answer_ping() -> NoContent:
    """Answer the app's reachability probe without checking any dependency."""
    return NO_CONTENT
