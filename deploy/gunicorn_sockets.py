"""gunicorn settings of the Socket.IO pool.

Do not add `preload_app`: psycopg blocks the event loop if it is imported before gevent's patches.
"""

import gc
from typing import Any

import gevent

bind = "127.0.0.1:8100"
worker_class = "gevent"
workers = 1
# Each socket takes two file descriptors.
worker_connections = 10_000
graceful_timeout = 15
control_socket_disable = True


def disconnect_sockets_at_shutdown(worker: Any) -> None:
    while worker.alive:
        gevent.sleep(0.5)
    worker.wsgi.extensions["socketio"].server.manager.disconnect_local_sockets()


def post_worker_init(worker: Any) -> None:
    gc.freeze()
    # A socket is a request that never ends, so a graceful shutdown has to end it.
    gevent.spawn(disconnect_sockets_at_shutdown, worker)
