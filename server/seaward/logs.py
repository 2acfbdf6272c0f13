"""Structured logging that keeps personal data and credentials out of the output."""

import traceback
from types import TracebackType
from typing import Any

import psycopg
from pythonjsonlogger.json import JsonFormatter

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]


def describe_exception(error: BaseException) -> str:
    """Return the types and stack frames of `error` and its causes, without their messages.

    Messages can quote data: a row in PostgreSQL's, an input in Pydantic's, an address in an SMTP reply.
    The exception is the first line of a connection-level PostgreSQL error, which an operator needs.
    """
    heading = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.OperationalError):
        heading += ": " + str(error).partition("\n")[0]
    causes = [*error.exceptions] if isinstance(error, BaseExceptionGroup) else []
    if error.__cause__:
        causes.append(error.__cause__)
    frames = "".join(traceback.format_tb(error.__traceback__))
    return "Caused by ".join([f"{heading}\n{frames}", *map(describe_exception, causes)])


class RedactingJsonFormatter(JsonFormatter):
    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802 (overrides logging.Formatter)
        return describe_exception(ei[1]) if ei[1] else ""


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": RedactingJsonFormatter,
            "fmt": "%(levelname)s %(name)s %(message)s",
            "rename_fields": {"levelname": "level", "name": "logger"},
            "timestamp": True,
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Libraries stay at WARNING: at INFO, httpx logs the URL of every provider call.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"seaward": {"level": "INFO"}},
}
