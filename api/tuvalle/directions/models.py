from datetime import datetime
from uuid import UUID

import shapely
from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.database import Base
from tuvalle.directions.roads import RoadClass
from tuvalle.geometry import FINLAND_SRID, Geometry


class RoadGraph(Base):
    """One row, once roads are imported. A server reloads the graph when `version` changes."""

    __tablename__ = "road_graphs"

    version: Mapped[UUID] = mapped_column(primary_key=True)
    is_sample: Mapped[bool]
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())


class RoadGraphArray(Base):
    """One field of `Adjacency`, in NumPy's file format."""

    __tablename__ = "road_graph_arrays"

    name: Mapped[str] = mapped_column(primary_key=True)
    data: Mapped[bytes]


class RoadEdge(Base):
    """A road between two junctions, in metres. A car can drive from any edge to any other."""

    __tablename__ = "road_edges"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    source_node: Mapped[int]
    target_node: Mapped[int]
    # The direction in which the edge leaves each node, in degrees clockwise from north.
    source_bearing: Mapped[int]
    target_bearing: Mapped[int]
    length_m: Mapped[float]
    duration_s: Mapped[float]
    road_class: Mapped[RoadClass]
    name: Mapped[str | None]
    number: Mapped[str | None]
    allows_forward: Mapped[bool]
    allows_backward: Mapped[bool]
    is_roundabout: Mapped[bool]
    geometry: Mapped[shapely.LineString] = mapped_column(Geometry("LineString", FINLAND_SRID))
