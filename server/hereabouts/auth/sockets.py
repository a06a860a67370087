"""The Socket.IO handshake, which presents the token as `auth: {token}`."""

from flask import request
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from sqlalchemy import delete

from hereabouts.auth.guard import require_profile
from hereabouts.auth.models import SocketConnection
from hereabouts.auth.sign_ins import authenticate_token
from hereabouts.core.database import commit_transaction, db
from hereabouts.core.errors import convert_exception
from hereabouts.core.realtime import build_user_room_name


def get_socket_id() -> str:
    # Flask-SocketIO adds `sid` to the request of each event handler.
    return str(vars(request)["sid"])


def accept_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        viewer = authenticate_token(str(token))
        require_profile(viewer)
        db.session.add(SocketConnection(socket_id=get_socket_id(), sign_in_id=viewer.sign_in_id))
        commit_transaction()
    except Exception as error:
        raise HandshakeRefusedError(convert_exception(error).code) from error
    join_room(build_user_room_name(viewer.id))


def remove_connection(_reason: object = None) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=get_socket_id()))
    commit_transaction()


def register_socket_handlers(socket_server: SocketIO) -> None:
    socket_server.on_event("connect", accept_connection)
    socket_server.on_event("disconnect", remove_connection)
