"""In this directory, `app` reaches PostgreSQL, Redis and SMTP through proxies that can fail."""

from contextlib import ExitStack
from types import SimpleNamespace

import pytest
from sqlalchemy import make_url

from dev.settings import DevelopmentSettings
from hereabouts.app import create_app
from hereabouts.core.database import db
from hereabouts.core.redis_client import get_redis
from tests.support.tcp_proxy import TcpProxy

DEFAULT_PORTS = {"database": 5432, "redis": 6379, "smtp": 587}


@pytest.fixture
def proxies(settings):
    with ExitStack() as stack:
        proxies = SimpleNamespace()
        for name, default_port in DEFAULT_PORTS.items():
            url = getattr(settings, f"{name}_url")
            proxy = stack.enter_context(TcpProxy((url.host, url.port or default_port)))
            setattr(proxies, name, proxy)
        yield proxies


@pytest.fixture
def app(app, settings, integrations, proxies):
    urls = {
        f"{name}_url": make_url(str(getattr(settings, f"{name}_url")))
        .set(host="127.0.0.1", port=proxy.port)
        .render_as_string(hide_password=False)
        for name, proxy in vars(proxies).items()
    }
    proxied_app = create_app(DevelopmentSettings(**dict(settings) | urls), integrations)
    yield proxied_app
    # The subscription's thread outlives the test, and would keep connecting to the closed proxy.
    proxied_app.extensions["socketio"].server.manager.redis = get_redis(app)
    with proxied_app.app_context():
        db.engine.dispose()
