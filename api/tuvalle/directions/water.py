"""Tests straight walks against the imported lakes and sea."""

import numpy as np
import shapely
from sqlalchemy import func, literal, select
from sqlalchemy.orm import Session

from tuvalle.importers.models import WaterArea
from tuvalle.projection import Mask, Points

# A beach or a pier is often recorded this far out in the water.
SHORE_TOLERANCE_M = 30


def find_water_crossings(session: Session, starts: Points, target: shapely.Point) -> Mask:
    """Return whether the line from each of `starts` to `target` crosses water."""
    target_xy = shapely.get_coordinates(target)
    area = shapely.multipoints(np.concatenate([starts, target_xy])).convex_hull
    is_in_area = func.ST_Intersects(WaterArea.geometry, literal(area, WaterArea.geometry.type))
    water = shapely.STRtree(session.scalars(select(WaterArea.geometry).where(is_in_area)).all())

    ignored_m = SHORE_TOLERANCE_M if len(water.query(target, "intersects")) else 0
    distances_m = np.linalg.norm(starts - target_xy, axis=1)
    tested = np.flatnonzero(distances_m > ignored_m)
    ends = target_xy + (starts[tested] - target_xy) * (ignored_m / distances_m[tested, None])
    lines = shapely.linestrings(np.stack([starts[tested], ends], axis=1))
    is_crossing = np.zeros(len(starts), bool)
    is_crossing[tested[water.query(lines, "intersects")[0]]] = True
    return is_crossing


def crosses_water(session: Session, start: shapely.Point, target: shapely.Point) -> bool:
    return bool(find_water_crossings(session, shapely.get_coordinates(start), target)[0])
