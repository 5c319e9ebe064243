"""Keeps tokens and personal data out of what Uvicorn logs."""

import logging
import re

# PostgreSQL quotes the offending key or the whole row in the DETAIL line of an error.
_SENSITIVE_TEXT = re.compile(
    r"(?<=^DETAIL: )(?s:.*?)(?=^\[SQL: |\n\n|\Z)|[^\s@'\"(<]+@[\w.-]+", re.MULTILINE
)


def add_log_filters() -> None:
    logging.getLogger("uvicorn.access").addFilter(_remove_query_string)
    logging.getLogger("uvicorn.error").addFilter(_redact_traceback)


def _remove_query_string(record: logging.LogRecord) -> bool:
    """Mail links and media URLs carry their token in the query string."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True


def _redact_traceback(record: logging.LogRecord) -> bool:
    if record.exc_info:
        traceback = logging.Formatter().formatException(record.exc_info)
        record.exc_text = _SENSITIVE_TEXT.sub("[redacted]", traceback)
        record.exc_info = None
    return True
