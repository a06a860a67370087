"""gunicorn settings of the API pool. `server/gunicorn.conf.py` links here."""

import gc
import os

bind = "127.0.0.1:8000"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY") or os.cpu_count() or 1)
# Each thread uses one PostgreSQL connection.
threads = 8
# It exceeds nginx's `keepalive_timeout`, so that nginx never reuses a connection being closed.
keepalive = 75
graceful_timeout = 30
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Full collections then skip the objects of imported modules, which shortens tail latency.
    gc.freeze()
