"""Keeps users' data out of the logs of uvicorn and Celery."""

import logging
import traceback

REQUEST_LOGGER_NAME = "uvicorn.access"
EXCEPTION_LOGGER_NAMES = ["uvicorn.error", "celery.app.trace"]


def install_log_redaction() -> None:
    logging.getLogger(REQUEST_LOGGER_NAME).addFilter(_remove_query_string)
    for name in EXCEPTION_LOGGER_NAMES:
        logging.getLogger(name).addFilter(_remove_exception_message)


def _remove_query_string(record: logging.LogRecord) -> bool:
    """A query string holds search text and coordinates."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def _remove_exception_message(record: logging.LogRecord) -> bool:
    """Keep an exception's type and stack. Its message can quote a row or a request."""
    error = record.exc_info[1] if record.exc_info else None
    if error is None:
        return True
    type_name = type(error).__name__
    stack = "".join(traceback.format_tb(error.__traceback__))
    record.exc_info = None
    record.exc_text = f"Traceback (most recent call last):\n{stack}{type_name}"
    if isinstance(record.args, dict):
        # Celery formats the exception into its message through this key.
        record.args = record.args | {"exc": type_name}
    return True
