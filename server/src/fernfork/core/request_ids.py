from typing import Annotated
from uuid import UUID, uuid4, uuid5

from pydantic import Field

CreationRequestId = Annotated[
    UUID | None, Field(description="A request that repeats it updates the row that the first one created")
]


def derive_row_id(parent_id: UUID, request_id: UUID | None) -> UUID:
    """Return the same ID for a retried request, so that a lost response causes no duplicate row."""
    return uuid5(parent_id, str(request_id)) if request_id else uuid4()
