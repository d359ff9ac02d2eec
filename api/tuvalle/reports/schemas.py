from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from tuvalle.coordinates import FINLAND_BOUNDS, Position
from tuvalle.reports.models import ReportType
from tuvalle.schemas import STORABLE_TEXT, ApiModel, Latitude, Longitude, RecordIdInput

MAX_TEXT_LENGTH = 1000


class ReportInput(ApiModel):
    id: UUID
    type: ReportType
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH), STORABLE_TEXT
    ] = ""
    place_id: RecordIdInput | None = None
    review_id: UUID | None = None
    photo_id: UUID | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None

    @model_validator(mode="after")
    def require_subject(self) -> Self:
        content_count = (self.review_id is not None) + (self.photo_id is not None)
        if content_count != (1 if self.type is ReportType.INAPPROPRIATE else 0):
            raise ValueError("type inappropriate, and no other, takes one of reviewId and photoId")
        if self.type in (ReportType.WRONG_INFO, ReportType.CLOSED) and self.place_id is None:
            raise ValueError(f"type {self.type} needs placeId")
        if self.lat is None or self.lon is None:
            if self.type is ReportType.MISSING_PLACE or self.lat != self.lon:
                raise ValueError("lat and lon go together, and type missing_place needs them")
        elif not FINLAND_BOUNDS.contains(Position(self.lat, self.lon)):
            raise ValueError("lat and lon must be within the bounds of Finland")
        return self


class ReportReceipt(ApiModel):
    id: UUID
