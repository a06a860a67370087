"""Moving-window rate limits, shared by all processes through Redis."""

import logging
import math
import time
from typing import Literal, cast

from flask import Flask, current_app
from limits import RateLimitItem, parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.context import get_settings
from hereabouts.core.errors import ApiError
from hereabouts.core.redis_client import get_redis, guard_redis_call
from hereabouts.settings import Settings

logger = logging.getLogger(__name__)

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
    """The limit `name` for one `subject`. It raises `DependencyError` if Redis is down."""

    def __init__(self, name: RateLimitName, subject: object) -> None:
        self.name = name
        self.key = (name, str(subject))
        self.item: RateLimitItem = parse(getattr(get_settings().rate_limit, name))
        self.limiter = cast(MovingWindowRateLimiter, current_app.extensions["rate_limiter"])

    def check(self) -> None:
        """Raise 429 if the limit is exhausted, without counting an event."""
        with guard_redis_call():
            if not self.limiter.test(self.item, *self.key):
                raise self.build_error()

    def consume(self) -> None:
        """Count one event, or raise 429 if the limit is exhausted."""
        with guard_redis_call():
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
    except DependencyError:
        logger.warning("rate limit %s is not enforced because Redis is unavailable", name)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(
        str(settings.redis_url),
        key_prefix=f"{settings.redis_key_prefix}:limits",
        connection_pool=get_redis(app).connection_pool,
    )
    app.extensions["rate_limiter"] = MovingWindowRateLimiter(storage)
