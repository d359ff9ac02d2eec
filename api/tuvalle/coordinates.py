"""Positions and bounding boxes as query parameters."""

from dataclasses import dataclass
from typing import Annotated

from pydantic import Field, PlainValidator


@dataclass(frozen=True)
class Position:
    lat: float
    lon: float


@dataclass(frozen=True)
class BoundingBox:
    west: float
    south: float
    east: float
    north: float

    @property
    def center(self) -> Position:
        return Position((self.south + self.north) / 2, (self.west + self.east) / 2)

    def contains(self, position: Position) -> bool:
        return self.south <= position.lat <= self.north and self.west <= position.lon <= self.east


FINLAND_BOUNDS = BoundingBox(west=19.0, south=59.3, east=31.7, north=70.2)
WORLD_BOUNDS = BoundingBox(west=-180, south=-90, east=180, north=90)


def parse_numbers(text: str, expected_format: str) -> list[float]:
    message = f"must be numbers in the form {expected_format}"
    try:
        numbers = [float(part) for part in text.split(",")]
    except ValueError:
        raise ValueError(message) from None
    if len(numbers) != len(expected_format.split(",")):
        raise ValueError(message)
    return numbers


def require_valid_position(position: Position) -> None:
    # NaN fails every comparison, so it is refused here too.
    if not WORLD_BOUNDS.contains(position):
        raise ValueError("latitude must be from -90 to 90 and longitude from -180 to 180")


def require_valid_bounding_box(box: BoundingBox) -> BoundingBox:
    require_valid_position(Position(box.south, box.west))
    require_valid_position(Position(box.north, box.east))
    if box.west >= box.east or box.south >= box.north:
        raise ValueError("west must be less than east, and south less than north")
    return box


def parse_position(text: str) -> Position:
    position = Position(*parse_numbers(text, "lat,lon"))
    require_valid_position(position)
    return position


def parse_bounding_box(text: str) -> BoundingBox:
    return require_valid_bounding_box(BoundingBox(*parse_numbers(text, "west,south,east,north")))


# For fields of a query model: `query: Annotated[Model, Query()]`.
PositionParameter = Annotated[
    Position | None, PlainValidator(parse_position, json_schema_input_type=str)
]
BoundingBoxParameter = Annotated[
    BoundingBox | None, PlainValidator(parse_bounding_box, json_schema_input_type=str)
]
RequiredBoundingBoxParameter = Annotated[
    BoundingBox,
    PlainValidator(parse_bounding_box, json_schema_input_type=str),
    Field(description="west,south,east,north"),
]
