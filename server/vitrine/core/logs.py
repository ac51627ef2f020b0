"""Structured logs: one JSON object per line on standard output."""

import logging
import sys

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keep each exception's type and frames. Drop its message, which can quote personal data."""
    for exception in event.get("exception", []):
        del exception["exc_value"]
    return event


def configure_logging() -> None:
    traceback_transformer = structlog.tracebacks.ExceptionDictTransformer(show_locals=False)
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(traceback_transformer),
        describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer], cache_logger_on_first_use=True)

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING, force=True)
