"""Socket.IO events. Redis carries them to whichever process holds the socket."""

from typing import cast
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched
from pydantic import JsonValue
from socketio import RedisManager

from hereabouts.core.database import run_after_commit
from hereabouts.settings import Settings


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
        client_manager=RedisManager(
            str(settings.redis_url),
            channel=f"{settings.redis_key_prefix}:sockets",
            redis_options={"socket_connect_timeout": 1},
        ),
        async_mode="gevent" if is_module_patched("socket") else "threading",
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
