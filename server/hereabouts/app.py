from datetime import timedelta

from flask import Flask
from werkzeug.utils import import_string

from hereabouts.auth.guard import authenticate_request
from hereabouts.auth.sockets import register_socket_handlers
from hereabouts.core.api import JSON_BODY_MAX_BYTES
from hereabouts.core.database import configure_database
from hereabouts.core.errors import configure_error_handling
from hereabouts.core.integrations import Integrations
from hereabouts.core.mail import configure_mail
from hereabouts.core.queues import configure_queues
from hereabouts.core.rate_limits import configure_rate_limits
from hereabouts.core.realtime import configure_realtime
from hereabouts.core.redis_client import configure_redis
from hereabouts.core.request_tracking import configure_request_tracking
from hereabouts.moderation.commands import moderation_commands
from hereabouts.settings import Settings

BLUEPRINT_MODULES = [
    "hereabouts.core.routes",
    "hereabouts.auth.routes",
    "hereabouts.users.routes",
    "hereabouts.media.routes",
    "hereabouts.spots.routes",
    "hereabouts.spots.map_routes",
    "hereabouts.spots.list_routes",
    "hereabouts.users.lookup_routes",
    "hereabouts.relationships.routes",
    "hereabouts.notifications.routes",
    "hereabouts.reactions.routes",
    "hereabouts.comments.routes",
    "hereabouts.moderation.routes",
    "hereabouts.account_data.routes",
    "hereabouts.web.routes",
    "hereabouts.web.account_routes",
]

TASK_MODULES = [
    "hereabouts.core.tasks",
    "hereabouts.auth.tasks",
    "hereabouts.media.tasks",
    "hereabouts.spots.tasks",
    "hereabouts.notifications.tasks",
    "hereabouts.moderation.tasks",
    "hereabouts.account_data.tasks",
]

SLOW_TASK_NAMES = {
    "media.transcode_video",
    "account_data.build_export",
    "account_data.purge_account",
    "auth.revoke_refresh_token",
}

PERIODIC_TASK_INTERVALS = {
    "core.republish_overdue_jobs": timedelta(seconds=15),
    "auth.delete_expired_credentials": timedelta(minutes=10),
    "media.remove_expired_media": timedelta(minutes=10),
    "account_data.delete_expired_exports": timedelta(minutes=10),
}


def create_app(settings: Settings, integrations: Integrations) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = JSON_BODY_MAX_BYTES
    app.extensions["settings"] = settings
    app.extensions["integrations"] = integrations

    configure_request_tracking(app)
    configure_error_handling(app)
    configure_database(app, settings)
    configure_redis(app, settings)
    configure_mail(app)
    configure_rate_limits(app, settings)
    register_socket_handlers(configure_realtime(app, settings))
    configure_queues(app, settings, TASK_MODULES, SLOW_TASK_NAMES, PERIODIC_TASK_INTERVALS)

    app.before_request(authenticate_request)
    for module_name in BLUEPRINT_MODULES:
        app.register_blueprint(import_string(f"{module_name}:blueprint"))
    app.cli.add_command(moderation_commands)
    return app
