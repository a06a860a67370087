"""The production entry point. It has no defaults for required settings and no test logins."""

import sys

from pydantic import ValidationError

from hereabouts.app import create_app
from hereabouts.auth.social.providers import build_apple_token_client, build_social_verifiers
from hereabouts.core.integrations import Integrations
from hereabouts.core.logs import configure_logging
from hereabouts.core.storage_factory import build_media_storage
from hereabouts.notifications.push_gateway import SocketPushGateway
from hereabouts.settings import LOOPBACK_HOSTS, Settings


def load_settings() -> Settings:
    try:
        settings = Settings()
    except ValidationError as error:
        problems = [
            f"{'__'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n".join(["Invalid environment variables:", *problems]))

    url = settings.public_base_url
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        sys.exit(f"PUBLIC_BASE_URL must use https unless its host is loopback, but it is {url}")
    return settings


def build_integrations(settings: Settings) -> Integrations:
    return Integrations(
        media_storage=build_media_storage(settings),
        push_gateway=SocketPushGateway(),
        social_verifiers=build_social_verifiers(settings),
        apple_token_client=build_apple_token_client(settings),
    )


production_settings = load_settings()
configure_logging(production_settings.log_level)
app = create_app(production_settings, build_integrations(production_settings))
