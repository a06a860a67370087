"""PostgreSQL connections and their timeouts."""

from typing import Any

import psycopg
from flask import has_request_context
from psycopg.abc import RV, PQGen
from psycopg.pq import TransactionStatus

CONNECTION_ARGUMENTS = {
    "connect_timeout": 2,
    # These three end the wait for a server whose host is unreachable.
    "keepalives_idle": 5,
    "keepalives_interval": 1,
    "tcp_user_timeout": 8000,
}
# JIT compilation takes longer than any query here. With keepalive, the server releases the locks
# of a client whose host is unreachable.
SESSION_OPTIONS = (
    "-c timezone=UTC -c jit=off -c tcp_keepalives_idle=30 -c tcp_keepalives_interval=5"
)
STATEMENT_TIMEOUT_SEC = 10
REPLY_TIMEOUT_SEC = STATEMENT_TIMEOUT_SEC + 1


class RequestConnection(psycopg.Connection):
    """Stops waiting for a server that is too stalled to enforce its own `statement_timeout`."""

    def wait(self, gen: PQGen[RV], interval: float = 0.1, timeout: float | None = None) -> RV:
        try:
            return super().wait(gen, interval, timeout or REPLY_TIMEOUT_SEC)
        except psycopg.OperationalError:
            if self.info.transaction_status is TransactionStatus.ACTIVE:
                self.close()
            raise


def open_connection(
    _dialect: object, _record: object, arguments: list[Any], parameters: dict[str, Any]
) -> psycopg.Connection:
    """Handle SQLAlchemy's `do_connect` event."""
    parameters = {**parameters, **CONNECTION_ARGUMENTS, "options": SESSION_OPTIONS}
    # Jobs, commands and migrations run in other processes than requests, and may take longer.
    if not has_request_context():
        return psycopg.connect(*arguments, **parameters)
    parameters["options"] += f" -c statement_timeout={STATEMENT_TIMEOUT_SEC}s"
    return RequestConnection.connect(*arguments, **parameters)
