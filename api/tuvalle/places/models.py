from datetime import datetime

import shapely
from sqlalchemy import ARRAY, Computed, FetchedValue, ForeignKey, Identity, Text, false, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuvalle.database import Base
from tuvalle.geometry import Geography, Geometry
from tuvalle.places.enums import AccessType, Category, Source


class Provider(Base):
    __tablename__ = "providers"

    name: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[Source]
    credit: Mapped[str | None]
    is_sample: Mapped[bool] = mapped_column(server_default=false())
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())


class MapRecord(Base):
    """The columns that places and routes share. `lat` and `lon` are the marker's position."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(Identity(always=True), primary_key=True)
    provider_name: Mapped[str] = mapped_column(ForeignKey(Provider.name))
    source_id: Mapped[str]
    name: Mapped[str]
    # For keyword search: `name` in lower case, without diacritics and punctuation.
    folded_name: Mapped[str] = mapped_column(Computed("fold_name(name)"), deferred=True)
    lat: Mapped[float]
    lon: Mapped[float]
    position: Mapped[shapely.Point] = mapped_column(
        Geography("Point"), Computed("ST_Point(lon, lat, 4326)::geography"), deferred=True
    )
    lit: Mapped[bool | None]
    description: Mapped[str | None]
    temporarily_closed: Mapped[bool] = mapped_column(server_default=false())
    municipality_name: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    retired_at: Mapped[datetime | None]
    hidden: Mapped[bool] = mapped_column(server_default=false())
    is_visible: Mapped[bool] = mapped_column(server_default=FetchedValue())
    # The columns changed outside an import. A trigger fills it, and imports leave them alone.
    corrected_columns: Mapped[list[str]] = mapped_column(
        ARRAY(Text), server_default="{}", deferred=True
    )


class Place(MapRecord):
    __tablename__ = "places"

    category: Mapped[Category]
    access_lat: Mapped[float | None]
    access_lon: Mapped[float | None]
    firewood: Mapped[bool | None]
    overnight: Mapped[bool | None]
    free: Mapped[bool | None]
    wheelchair: Mapped[bool | None]
    dogs_allowed: Mapped[bool | None]
    near_water: Mapped[bool | None]
    keys_info: Mapped[str | None]
    cost_info: Mapped[str | None]
    access_type: Mapped[AccessType | None]
    outline: Mapped[shapely.MultiPolygon | None] = mapped_column(
        Geometry("MultiPolygon"), deferred=True
    )
    merged_into_id: Mapped[int | None] = mapped_column(ForeignKey("places.id"))

    provider: Mapped[Provider] = relationship(lazy="raise")
