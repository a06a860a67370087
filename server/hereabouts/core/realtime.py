"""Socket.IO events. Redis carries them to whichever process holds the socket."""

import logging
from typing import cast
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched
from pydantic import JsonValue

from hereabouts.core.database import run_after_commit
from hereabouts.core.redis_client import get_redis, get_redis_breaker
from hereabouts.core.socket_relay import SocketRelay
from hereabouts.settings import Settings

# A client sends only its handshake.
SOCKET_MESSAGE_MAX_BYTES = 16_000


def get_socket_server() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def build_user_room_name(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(user_id: UUID, event_name: str, payload: JsonValue) -> None:
    """Send an event to the user's sockets. It is lost if Redis is down; clients refetch."""
    room_name = build_user_room_name(user_id)
    run_after_commit(lambda: get_socket_server().emit(event_name, payload, to=room_name))


def configure_realtime(app: Flask, settings: Settings) -> SocketIO:
    return SocketIO(
        app,
        client_manager=SocketRelay(
            get_redis(app), get_redis_breaker(app), f"{settings.redis_key_prefix}:sockets"
        ),
        async_mode="gevent" if is_module_patched("socket") else "threading",
        transports=["websocket"],
        max_http_buffer_size=SOCKET_MESSAGE_MAX_BYTES,
        # Without a logger, each library adds its own handler, which bypasses the log format.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        # The handshake carries a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
