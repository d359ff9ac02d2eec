"""The limits of offline areas. The app explains the same ones before it sends a request."""

import math
from http import HTTPStatus

from tuvalle.coordinates import FINLAND_BOUNDS, BoundingBox, Position
from tuvalle.errors import ApiError

MAX_AREA_COUNT = 10
MAX_AREA_BYTES = 2_000_000_000
# Mapbox downloads tiles in cells of this zoom, and a phone can hold only so many cells.
CELL_ZOOM = 11
MAX_CELL_COUNT = 360


def count_tile_cells(box: BoundingBox) -> int:
    def get_column(lon: float) -> int:
        return math.floor((lon / 360 + 0.5) * (1 << CELL_ZOOM))

    def get_row(lat: float) -> int:
        world_y = 0.5 - math.atanh(math.sin(math.radians(lat))) / math.tau
        return math.floor(world_y * (1 << CELL_ZOOM))

    column_count = get_column(box.east) - get_column(box.west) + 1
    return column_count * (get_row(box.south) - get_row(box.north) + 1)


def require_allowed_size(size_bytes: int) -> None:
    if size_bytes > MAX_AREA_BYTES:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "area_too_large",
            f"sizeBytes must be at most {MAX_AREA_BYTES}",
        )


def require_allowed_bounds(box: BoundingBox) -> None:
    """Check the extent itself, because `sizeBytes` is only the client's claim."""
    corners = (Position(box.south, box.west), Position(box.north, box.east))
    if not all(FINLAND_BOUNDS.contains(corner) for corner in corners):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "outside_finland",
            f"bbox must be inside {FINLAND_BOUNDS}",
        )
    if (cell_count := count_tile_cells(box)) > MAX_CELL_COUNT:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "area_too_large",
            f"bbox covers {cell_count} zoom {CELL_ZOOM} tiles; the limit is {MAX_CELL_COUNT}",
        )


def require_room_for_area(area_count: int) -> None:
    if area_count >= MAX_AREA_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "area_limit_reached",
            f"An account can have at most {MAX_AREA_COUNT} offline areas",
        )
