"""Authentication of every request. A view is closed unless it declares a wider `Access`."""

from typing import cast

from flask import current_app, g, request

from hereabouts.auth.sign_ins import UnauthorizedError, Viewer, authenticate_token
from hereabouts.core.api import Access, get_view_access
from hereabouts.core.errors import ApiError
from hereabouts.core.rate_limits import consume_rate_limit


def get_viewer() -> Viewer:
    return cast(Viewer, g.viewer)


def require_profile(viewer: Viewer) -> None:
    if not viewer.has_profile:
        raise ApiError(403, "profile_required", "create a profile with POST /me first")


def authenticate_request() -> None:
    # An unknown path has no endpoint, and Flask answers OPTIONS without calling the view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    access = get_view_access(current_app.view_functions[request.endpoint])
    if access is Access.PUBLIC:
        return

    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    viewer = g.viewer = authenticate_token(authorization.token)
    if access is Access.MEMBER:
        require_profile(viewer)
    consume_rate_limit("requests", viewer.id)
