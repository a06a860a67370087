"""Moving-window rate limits, shared by all processes through Redis."""

import logging
import math
import time
from typing import Literal, cast

from flask import Flask, current_app
from limits import RateLimitItem, parse
from limits.errors import StorageError
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from hereabouts.core.context import get_settings
from hereabouts.core.errors import ApiError
from hereabouts.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SEC = 1

RateLimitName = Literal[
    "codes_per_address",
    "codes_per_ip",
    "wrong_codes",
    "requests",
    "uploads",
    "spots",
    "comments",
    "follows",
    "reports",
    "exports",
]


class RateLimit:
    """The limit `name` for one `subject`. Each method raises `StorageError` if Redis is down."""

    def __init__(self, name: RateLimitName, subject: object) -> None:
        self.name = name
        self.key = (name, str(subject))
        self.item: RateLimitItem = parse(getattr(get_settings().rate_limit, name))
        self.limiter = cast(MovingWindowRateLimiter, current_app.extensions["rate_limiter"])

    def check(self) -> None:
        """Raise 429 if the limit is exhausted, without counting an event."""
        if not self.limiter.test(self.item, *self.key):
            raise self.build_error()

    def consume(self) -> None:
        """Count one event, or raise 429 if the limit is exhausted."""
        if not self.limiter.hit(self.item, *self.key):
            raise self.build_error()

    def build_error(self) -> ApiError:
        reset_time = self.limiter.get_window_stats(self.item, *self.key).reset_time
        return ApiError(
            429,
            "rate_limited",
            f"rate limit {self.name} of {self.item} exceeded",
            fields={"limit": self.name},
            retry_after_sec=max(1, math.ceil(reset_time - time.time())),
        )


def consume_rate_limit(name: RateLimitName, subject: object) -> None:
    """Count one event of a signed-in user. The event is allowed while Redis is down."""
    try:
        RateLimit(name, subject).consume()
    except StorageError:
        logger.warning("rate limit %s is not enforced because Redis is unavailable", name)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(
        str(settings.redis_url),
        key_prefix=f"{settings.redis_key_prefix}:limits",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SEC,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
    )
    app.extensions["rate_limiter"] = MovingWindowRateLimiter(storage)
