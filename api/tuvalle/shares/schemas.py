from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from tuvalle.schemas import STORABLE_TEXT, ApiModel, Latitude, Longitude, TimestampInput
from tuvalle.shares.models import ShareState

MAX_LABEL_LENGTH = 60

Label = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_LABEL_LENGTH), STORABLE_TEXT
]


class ShareInput(ApiModel):
    # It has no default, so that a misspelt field cannot create a share that never expires.
    duration_hours: Literal[1, 4, 12, 24] | None = Field(description="Null means until stopped.")
    label: Label | None = None


class OwnedShare(ApiModel):
    token: str
    url: str
    label: str | None
    started_at: datetime
    expires_at: datetime | None
    last_at: datetime | None


class SharePositionInput(ApiModel):
    lat: Latitude
    lon: Longitude
    recorded_at: TimestampInput
    accuracy_m: float | None = Field(default=None, ge=0)
    battery_level: float | None = Field(default=None, ge=0, le=1)


class ShareView(ApiModel):
    """What anyone with the link can read. An ended share has only its `state`."""

    state: ShareState
    last_lat: float | None = None
    last_lon: float | None = None
    last_at: datetime | None = None
    accuracy_m: float | None = None
    battery_level: float | None = None
    expires_at: datetime | None = None
