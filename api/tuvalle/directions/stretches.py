"""Reads stretches of road: one edge, or consecutive edges on which nothing needs saying."""

from functools import cache
from typing import Any, NamedTuple

import numpy as np
import shapely
from sqlalchemy import Select, func, select, text
from sqlalchemy.orm import Session

from tuvalle.directions.adjacency import Adjacency
from tuvalle.directions.models import RoadEdge
from tuvalle.directions.roads import RoadClass


class Stretch(NamedTuple):
    """The fields between the ids and `wkb` mean what they do in `RoadEdge`."""

    first_edge_id: int
    last_edge_id: int
    source_node: int
    target_node: int
    source_bearing: int
    target_bearing: int
    length_m: float
    duration_s: float
    road_class: RoadClass
    name: str | None
    number: str | None
    allows_forward: bool
    allows_backward: bool
    is_roundabout: bool
    wkb: bytes

    def decode_line(self) -> shapely.LineString:
        return shapely.from_wkb(self.wkb)


@cache
def select_edges() -> Select[*tuple[Any, ...]]:
    columns = [RoadEdge.__table__.columns[name] for name in ("id", "id", *Stretch._fields[2:-1])]
    return select(*columns, func.ST_AsBinary(RoadEdge.geometry))


def load_edges(session: Session, query: Select[*tuple[Any, ...]]) -> list[Stretch]:
    return list(map(Stretch._make, session.execute(query)))


# A 1,000 km trip has thousands of edges, and PostgreSQL joins them far faster than Python would.
SELECT_STRETCHES = text("""
    WITH arcs AS (
        SELECT id, tail, head, ordinality, length_m, duration_s, road_class, name, number,
            is_roundabout,
            CASE WHEN tail = source_node THEN source_bearing ELSE target_bearing END tail_bearing,
            CASE WHEN tail = source_node THEN target_bearing ELSE source_bearing END head_bearing,
            CASE WHEN tail = source_node THEN geometry ELSE ST_Reverse(geometry) END line,
            has_rival OR is_roundabout OR lag(is_roundabout, 1, true) OVER trip
                OR coalesce(name, number) IS NULL
                OR road_class <> lag(road_class) OVER trip
                OR name IS DISTINCT FROM lag(name) OVER trip
                OR number IS DISTINCT FROM lag(number) OVER trip AS starts_stretch
        FROM unnest(
            CAST(:edge_ids AS integer[]), CAST(:tails AS integer[]),
            CAST(:heads AS integer[]), CAST(:rivals AS boolean[])
        ) WITH ORDINALITY AS path (id, tail, head, has_rival)
        JOIN road_edges USING (id)
        WINDOW trip AS (ORDER BY ordinality)
    ),
    numbered_arcs AS (
        SELECT *, count(*) FILTER (WHERE starts_stretch) OVER (ORDER BY ordinality) AS stretch
        FROM arcs
    ),
    stretches AS (
        -- Arrays compare by their first element, which finds both ends without sorting.
        SELECT stretch, min(ARRAY[ordinality, id, tail, tail_bearing]) AS first_arc,
            max(ARRAY[ordinality, id, head, head_bearing]) AS last_arc,
            sum(length_m) AS length_m, sum(duration_s) AS duration_s,
            min(road_class) AS road_class, min(name) AS name, min(number) AS number,
            bool_or(is_roundabout) AS is_roundabout, ST_MakeLine(line ORDER BY ordinality) AS line
        FROM numbered_arcs
        GROUP BY stretch
    )
    SELECT first_arc[2], last_arc[2], first_arc[3], last_arc[3], first_arc[4], last_arc[4],
        length_m, duration_s, road_class, name, number,
        true AS allows_forward, false AS allows_backward, is_roundabout,
        ST_AsBinary(ST_Simplify(line, :tolerance_m, true))
    FROM stretches
    ORDER BY stretch
""").columns(road_class=RoadEdge.road_class.type)


def load_stretches(
    session: Session, adjacency: Adjacency, nodes: list[int], tolerance_m: float
) -> list[Stretch]:
    """Return the path through `nodes` as stretches that point in the direction of travel."""
    if len(nodes) < 2:
        return []
    path = np.array(nodes)
    columns = {
        "edge_ids": adjacency.find_edge_ids(path).tolist(),
        "tails": nodes[:-1],
        "heads": nodes[1:],
        "rivals": adjacency.find_rivals(path).tolist(),
    }
    # The driver takes longer to adapt lists of this size than the query takes to run.
    literals = {name: "{" + ",".join(map(str, values)) + "}" for name, values in columns.items()}
    rows = session.execute(SELECT_STRETCHES, {**literals, "tolerance_m": tolerance_m})
    return list(map(Stretch._make, rows))
