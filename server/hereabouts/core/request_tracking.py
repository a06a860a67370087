"""The client's address, the request id and the access log."""

import logging
import re
import time
from ipaddress import ip_address
from uuid import uuid4

from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, unbind_contextvars

from hereabouts.core.context import get_settings

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")


def is_trusted_proxy(address: str | None) -> bool:
    # The peer of a Unix socket has no address.
    if not address:
        return False
    return any(ip_address(address) in network for network in get_settings().trusted_proxies)


def start_request() -> None:
    g.start_time = time.perf_counter()
    g.request_id = uuid4().hex
    if is_trusted_proxy(request.remote_addr):
        # The proxy writes the last address. The client can write any before it.
        request.remote_addr = request.access_route[-1]
        if REQUEST_ID_PATTERN.fullmatch(request.headers.get(REQUEST_ID_HEADER, "")):
            g.request_id = request.headers[REQUEST_ID_HEADER]
    bind_contextvars(request_id=g.request_id)


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        # The URL itself can hold a viewport, a search term or a signed link.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response


def finish_request(_error: BaseException | None) -> None:
    unbind_contextvars("request_id")


def configure_request_tracking(app: Flask) -> None:
    """Call it before any other hook is registered, so that the log has the final status."""
    app.before_request(start_request)
    app.after_request(log_response)
    app.teardown_request(finish_request)
