from datetime import datetime

from pydantic import AliasPath, Field

from tuvalle.places.enums import AccessType, Category, Source
from tuvalle.places.listing import RecordQuery
from tuvalle.schemas import ApiModel, RecordIdOutput


class PlaceQuery(RecordQuery):
    category: list[Category] = Field(default=[], max_length=len(Category))


class RecordSummary(ApiModel):
    id: RecordIdOutput
    source_id: str
    name: str
    lat: float
    lon: float
    lit: bool | None
    temporarily_closed: bool
    municipality_name: str | None
    is_visible: bool = Field(description="False when it is off the map but still readable.")


class RecordProvenance(ApiModel):
    """Reads the record's `provider` relationship, which the query must have loaded."""

    source: Source = Field(validation_alias=AliasPath("provider", "source"))
    provider_name: str
    credit: str | None = Field(validation_alias=AliasPath("provider", "credit"))
    is_sample: bool = Field(validation_alias=AliasPath("provider", "is_sample"))
    updated_at: datetime


class PlaceSummary(RecordSummary):
    category: Category
    firewood: bool | None
    overnight: bool | None
    free: bool | None
    wheelchair: bool | None
    dogs_allowed: bool | None
    near_water: bool | None
    access_type: AccessType | None
    rating_avg: float | None = None
    rating_count: int = 0


class PlaceDetail(PlaceSummary, RecordProvenance):
    access_lat: float | None
    access_lon: float | None
    keys_info: str | None
    cost_info: str | None
    description: str | None
