"""Real Socket.IO clients, connected to the application on the loopback interface."""

from functools import partialmethod
from queue import Queue
from threading import Event, Thread

import pytest
import socketio
from websocket import WebSocket
from werkzeug.serving import make_server

EVENT_TIMEOUT_SEC = 10


class SocketClient:
    def __init__(self, origin, auth):
        self.events = Queue()
        self.disconnected = Event()
        self.refusal = None
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.put((name, payload)))
        self.client.on("disconnect", lambda _reason: self.disconnected.set())
        self.client.on("connect_error", lambda error: setattr(self, "refusal", error["message"]))
        try:
            self.client.connect(
                origin, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SEC
            )
        except socketio.exceptions.ConnectionError:
            if self.refusal is None:
                raise

    def receive_event(self):
        return self.events.get(timeout=EVENT_TIMEOUT_SEC)

    def wait_for_disconnection(self):
        return self.disconnected.wait(EVENT_TIMEOUT_SEC)


@pytest.fixture
def open_socket(app, monkeypatch):
    """Return a `SocketClient` that presented `auth`. Its `refusal` is set if it was refused."""
    # `close` waits 3 s by default for a reply that the client's reader thread has already taken.
    monkeypatch.setattr(WebSocket, "close", partialmethod(WebSocket.close, timeout=0.05))
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, args=[0.01]).start()
    sockets = []

    def open_client(auth):
        sockets.append(SocketClient(f"http://127.0.0.1:{server.port}", auth))
        return sockets[-1]

    yield open_client
    for socket in sockets:
        socket.client.disconnect()
    server.shutdown()
