import logging
import re

import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, Processor, WrappedLogger

# Where the errors of PostgreSQL, asyncpg and Pydantic quote a row, an argument or an input.
QUOTED_VALUE_PATTERN = re.compile(r"(DETAIL: |invalid input for query argument \$\d+: |input_value=).*")


def redact_exception_values(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """An exception's text can hold an email address, a code or coordinates. Celery repeats it in `event`."""
    if "exception" in event:
        for key in ("event", "exception"):
            event[key] = QUOTED_VALUE_PATTERN.sub(r"\1[redacted]", event[key])
    return event


def add_request_id(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


def configure_logging(level: str) -> None:
    """Write our logs and those of libraries as JSON lines."""
    processors: list[Processor] = [
        add_request_id,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_exception_values,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors))
    # Libraries log URLs and headers below WARNING: httpx would log the Meta app secret, and uvicorn coordinates.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
