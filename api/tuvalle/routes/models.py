import shapely
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tuvalle.geometry import Geometry
from tuvalle.places.models import MapRecord, Provider
from tuvalle.routes.enums import RouteType, Topology


class Route(MapRecord):
    __tablename__ = "routes"

    type: Mapped[RouteType]
    geometry: Mapped[shapely.MultiLineString] = mapped_column(
        Geometry("MultiLineString"), deferred=True
    )
    # The last lines of `geometry` are spurs and alternatives, which the metrics leave out.
    branch_count: Mapped[int] = mapped_column(default=0)
    topology: Mapped[Topology]
    length_m: Mapped[int]
    ascent_m: Mapped[int | None]
    descent_m: Mapped[int | None]
    # Pairs of distance along the route and elevation, both in metres.
    elevation_profile: Mapped[list[tuple[float, float]] | None] = mapped_column(
        JSONB(none_as_null=True), deferred=True
    )
    lit_length_m: Mapped[int | None]
    merged_into_id: Mapped[int | None] = mapped_column(ForeignKey("routes.id"))

    provider: Mapped[Provider] = relationship(lazy="raise")
