"""Logs as JSON lines that hold no token, code, e-mail address or coordinate.

Such values arrive in text that this project does not write: the message of an exception, and the
arguments of a library's warning. Both are left out.
"""

import logging
import re
import sys
import traceback
from collections.abc import Iterator

import psycopg
import structlog
from structlog.typing import EventDict

from hereabouts.core.circuit_breaker import DependencyError

INFO_LOGGER_NAMES = ("hereabouts", "gunicorn.error", "celery.apps", "alembic.runtime.migration")
SENSITIVE_TEXT = re.compile(
    r"""
    [^\s@]{1,64}@[\w-]+\.[\w.-]+    # an e-mail address
    | eyJ[\w.-]+                    # a JSON Web Token
    | \?\S+                         # a query string
    | \d{1,3}\.\d{4,}               # a coordinate
    """,
    re.VERBOSE,
)
# gunicorn formats this warning itself, and appends the offending request line or header.
INVALID_REQUEST_PREFIX = "Invalid request"


def iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    while error is not None:
        yield error
        error = error.__cause__ or (None if error.__suppress_context__ else error.__context__)


def describe_exception(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {"type": f"{type(error).__module__}.{type(error).__name__}"}
    if isinstance(error, DependencyError):
        description["message"] = str(error)
    elif isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    elif isinstance(error, OSError):
        description["errno"] = error.errno
    description["frames"] = [
        f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    return description


def build_message(record: logging.LogRecord, formatted_message: str) -> str:
    is_library_warning = record.levelno > logging.INFO and not record.name.startswith("hereabouts.")
    message = str(record.msg) if is_library_warning else formatted_message
    if message.startswith(INVALID_REQUEST_PREFIX):
        return INVALID_REQUEST_PREFIX
    return SENSITIVE_TEXT.sub("[redacted]", message)


def add_record_content(_logger: object, _method_name: str, entry: EventDict) -> EventDict:
    record: logging.LogRecord = entry["_record"]
    entry.update(event=build_message(record, entry["event"]), pid=record.process)
    # Libraries attach raw values through `extra`, so only this one key is read.
    entry.update(getattr(record, "fields", {}))
    if entry.pop("exc_info", None) and record.exc_info:
        entry["exceptions"] = list(map(describe_exception, iterate_causes(record.exc_info[1])))
    return entry


def build_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            add_record_content,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def configure_logging(level_name: str) -> None:
    """Send all of the process's log records to standard error.

    `level_name` applies to `INFO_LOGGER_NAMES`. Other libraries log data below WARNING.
    """
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(build_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(capture=True)
    for name in INFO_LOGGER_NAMES:
        logger = logging.getLogger(name)
        logger.setLevel(level_name)
        logger.handlers.clear()
        logger.propagate = True
