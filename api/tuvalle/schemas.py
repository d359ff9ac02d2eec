"""Building blocks of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_RECORD_ID = 2**31 - 1


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_unstorable_text(text: str) -> str:
    """Refuse what a PostgreSQL `text` value cannot hold."""
    if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
        raise ValueError("must not contain a NUL byte or an unpaired surrogate")
    return text


# Put it after the length constraints: `Annotated[str, Field(max_length=60), STORABLE_TEXT]`.
STORABLE_TEXT = AfterValidator(reject_unstorable_text)

# PostgreSQL stores years that Python cannot read back, which a time zone offset can reach.
TimestampInput = Annotated[
    AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

# Ids of places and routes are integers in the database and strings in the API.
RecordIdInput = Annotated[int, Field(ge=1, le=MAX_RECORD_ID), WithJsonSchema({"type": "string"})]
RecordIdOutput = Annotated[str, BeforeValidator(str)]

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    total_count: int
    next_cursor: str | None
