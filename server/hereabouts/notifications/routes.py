from flask import Blueprint

from hereabouts.auth.guard import get_viewer
from hereabouts.core.api import NO_CONTENT, NoContent, api_endpoint
from hereabouts.core.pagination import PageQuery
from hereabouts.notifications import pushes, queries, service
from hereabouts.notifications.schemas import (
    NotificationPage,
    NotificationReadRequest,
    PushTokenRequest,
)

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@api_endpoint({200: NotificationPage})
def list_notifications(query: PageQuery) -> NotificationPage:
    """List the likes and comments on the viewer's spots, newest first."""
    return queries.list_notifications(get_viewer().id, query.cursor)


@blueprint.post("/notifications/read")
@api_endpoint({204: None})
def mark_notifications_read(json: NotificationReadRequest) -> NoContent:
    """Mark the viewer's notifications as read. Other ids are ignored."""
    service.mark_notifications_read(get_viewer().id, json.ids)
    return NO_CONTENT


@blueprint.post("/me/push-tokens")
@api_endpoint({204: None})
def register_push_token(json: PushTokenRequest) -> NoContent:
    """Register the installation's push token until sign-out."""
    pushes.register_push_token(get_viewer().sign_in_id, json.token)
    return NO_CONTENT
