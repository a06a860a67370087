"""Carries Socket.IO messages between processes, through a Redis channel."""

import json
import logging
import time
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import PubSubManager

from hereabouts.core.circuit_breaker import CircuitBreaker

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SEC = 1


class SocketRelay(PubSubManager):  # type: ignore[misc]
    """Replaces `socketio.RedisManager`, which hides a failed publish from its caller."""

    name = "redis"

    def __init__(self, redis: Redis, breaker: CircuitBreaker, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = redis
        self.breaker = breaker

    def disconnect_local_sockets(self) -> None:
        """The app then reconnects, which checks its token again, and refetches."""
        for socket_id, _transport_id in list(self.get_participants("/", None)):
            self.server.disconnect(socket_id, ignore_queue=True)

    def _publish(self, message: object) -> None:
        with self.breaker.guard_call():
            self.redis.publish(self.channel, json.dumps(message))

    def _listen(self) -> Iterator[bytes]:
        has_missed_messages = False
        while True:
            try:
                with self.redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    if has_missed_messages:
                        has_missed_messages = False
                        self.server.start_background_task(self.disconnect_local_sockets)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        yield message["data"]
            except RedisError as error:
                if not has_missed_messages:
                    logger.warning("the socket subscription failed with %s", type(error).__name__)
                has_missed_messages = True
                time.sleep(RESUBSCRIBE_DELAY_SEC)
