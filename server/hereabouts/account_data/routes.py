from flask import Blueprint

from hereabouts.account_data import deletion, exports
from hereabouts.account_data.schemas import AccountDeletionRequest
from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import NO_CONTENT, NoContent, api_endpoint

blueprint = Blueprint("account_data", __name__)


@blueprint.delete("/me")
@api_endpoint({204: None})
def delete_account(json: AccountDeletionRequest) -> NoContent:
    """Hide the viewer's content and end all sign-ins. A job then removes the data."""
    deletion.delete_own_account(get_viewer().id, json.handle)
    return NO_CONTENT


@blueprint.post("/me/export")
@api_endpoint({202: None})
def request_export() -> NoContent:
    """Build an archive of the viewer's data, and e-mail an expiring link to it."""
    exports.request_export(get_viewer().id)
    return "", 202
