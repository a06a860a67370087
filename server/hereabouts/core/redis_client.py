"""The Redis client, and the circuit breaker that every use of Redis in a process shares."""

from contextlib import AbstractContextManager
from typing import cast

from flask import Flask, current_app
from kombu.exceptions import OperationalError as BrokerError
from redis import Redis, RedisError

from hereabouts.core.circuit_breaker import CircuitBreaker
from hereabouts.settings import Settings

REDIS_TIMEOUT_SEC = 0.5


def get_redis(app: Flask) -> Redis:
    return cast(Redis, app.extensions["redis"])


def get_redis_breaker(app: Flask) -> CircuitBreaker:
    return cast(CircuitBreaker, app.extensions["redis_breaker"])


def guard_redis_call() -> AbstractContextManager[None]:
    return get_redis_breaker(current_app).guard_call()


def configure_redis(app: Flask, settings: Settings) -> None:
    app.extensions["redis"] = Redis.from_url(
        str(settings.redis_url),
        socket_timeout=REDIS_TIMEOUT_SEC,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        # A subscription has no read timeout, so only keepalive detects an unreachable host.
        socket_keepalive=True,
    )
    app.extensions["redis_breaker"] = CircuitBreaker(
        "Redis", (RedisError, BrokerError), open_duration_sec=2
    )
