"""The development application: `flask --app dev.app …` finds `create_app` here."""

from collections.abc import Callable
from datetime import datetime

from flask import Flask
from flask_cors import CORS

import hereabouts.app
from dev.settings import STATE_DIRECTORY, DevelopmentSettings
from dev.stand_ins import PreviewTokenVerifier, RecordingPushGateway
from hereabouts.auth.models import SocialProvider
from hereabouts.core.integrations import Integrations, read_system_clock
from hereabouts.core.storage_factory import build_media_storage
from hereabouts.settings import Settings


def create_app(
    settings: Settings | None = None, clock: Callable[[], datetime] = read_system_clock
) -> Flask:
    settings = settings or DevelopmentSettings()
    integrations = Integrations(
        media_storage=build_media_storage(settings),
        push_gateway=RecordingPushGateway(STATE_DIRECTORY / "pushes.jsonl"),
        social_verifiers=dict.fromkeys(SocialProvider, PreviewTokenVerifier()),
        clock=clock,
    )
    app = hereabouts.app.create_app(settings, integrations)
    # The browser preview has another origin; the phone app needs no CORS.
    CORS(app, expose_headers=["Retry-After"], max_age=3600)
    return app
