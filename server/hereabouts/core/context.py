"""Typed access to what `create_app` stored on the current application."""

from datetime import datetime
from typing import cast

from flask import current_app

from hereabouts.core.integrations import Integrations
from hereabouts.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["integrations"])


def get_current_time() -> datetime:
    return get_integrations().clock()


def build_public_url(path: str) -> str:
    return get_settings().public_origin + path
