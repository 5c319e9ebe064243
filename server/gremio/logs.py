"""Keeps tokens and personal data out of what Uvicorn logs."""

import logging
import re
import traceback

_MAIL_ADDRESS = re.compile(r"[\w.+-]{1,64}@[\w.-]+")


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
        # PostgreSQL quotes the offending key or the whole row in the DETAIL part of a message.
        sections = traceback.format_exception(*record.exc_info)
        text = "\n".join(section.partition("\nDETAIL:")[0].rstrip() for section in sections)
        record.exc_text = _MAIL_ADDRESS.sub("[address]", text)
        record.exc_info = None
    return True
