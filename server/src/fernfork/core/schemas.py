from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

MAX_PAGE_SIZE = 100
MAX_QUERY_LENGTH = 100

ItemT = TypeVar("ItemT")
ValueT = TypeVar("ValueT")


def refuse_nul_character(value: ValueT) -> ValueT:
    """PostgreSQL cannot store NUL in text."""
    items = value if isinstance(value, list) else [value]
    if any(isinstance(item, str) and "\x00" in item for item in items):
        raise ValueError("This contains a hidden character (NUL). Type it again.")
    return value


QueryText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_QUERY_LENGTH), AfterValidator(refuse_nul_character)
]


class Schema(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """Client input: text is trimmed, and values that PostgreSQL cannot store are refused."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False, from_attributes=False)

    @field_validator("*")
    @classmethod
    def check_text(cls, value: ValueT) -> ValueT:
        return refuse_nul_character(value)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None
