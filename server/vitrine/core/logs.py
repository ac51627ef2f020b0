"""Structured logs: one JSON object per line on standard output."""

import logging
import sys

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keep each exception's type and frames. Drop its message, which can quote personal data."""
    _drop_messages(event.get("exception", []))
    return event


def _drop_messages(exceptions: list[EventDict]) -> None:
    for exception in exceptions:
        del exception["exc_value"], exception["exc_notes"]
        # The members of an exception group, each with its own chain of causes.
        for chain in exception["exceptions"]:
            _drop_messages(chain)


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
