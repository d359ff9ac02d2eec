"""What every source is converted to. The fields are named after their columns."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from tuvalle.places.enums import AccessType, Category, Source
from tuvalle.routes.enums import RouteType

# The id "123/a" belongs to a part of the record "123", such as a sub-route.
CHILD_ID_SEPARATOR = "/"


@dataclass(frozen=True)
class ProviderRecord:
    name: str
    source: Source
    # None keeps the credit of the provider's previous import.
    credit: str | None = None
    is_sample: bool = False


@dataclass(slots=True, kw_only=True)
class PlaceRecord:
    source_id: str
    name: str
    category: Category
    lat: float
    lon: float
    access_lat: float | None = None
    access_lon: float | None = None
    firewood: bool | None = None
    overnight: bool | None = None
    free: bool | None = None
    wheelchair: bool | None = None
    dogs_allowed: bool | None = None
    lit: bool | None = None
    keys_info: str | None = None
    cost_info: str | None = None
    description: str | None = None
    access_type: AccessType | None = None
    temporarily_closed: bool = False
    municipality_name: str | None = None
    outline: shapely.MultiPolygon | None = None


@dataclass(slots=True, kw_only=True)
class RouteRecord:
    source_id: str
    name: str
    type: RouteType
    # Each part has rows of longitude, latitude and elevation; an unknown elevation is NaN.
    parts: Sequence[NDArray[np.float64]]
    lit: bool | None = None
    lit_length_m: int | None = None
    description: str | None = None
    temporarily_closed: bool = False
    municipality_name: str | None = None


@dataclass(frozen=True, slots=True)
class SkippedRecord:
    # Where the maintainer finds it in the source, such as "row 12".
    location: str
    reason: str
    # Set for a record that is still in its source but unreadable: its stored version is kept,
    # and so are its parts.
    retained_source_id: str | None = None


@dataclass(frozen=True)
class SourceNotice:
    """A remark about the source as a whole, shown in the summary."""

    message: str
    # True when the source is known to be incomplete, so that absence proves nothing.
    prevents_retirement: bool = False


SourceRecord = PlaceRecord | RouteRecord | SkippedRecord | SourceNotice
