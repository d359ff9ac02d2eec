"""Plans a drive and the walk after it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from tuvalle.coordinates import Position
from tuvalle.directions.adjacency import Adjacency
from tuvalle.directions.destination import choose_stop
from tuvalle.directions.models import RoadGraph
from tuvalle.directions.schemas import Directions, DirectionsGeometry, Refusal, RoadEnd
from tuvalle.directions.search import PathFinder
from tuvalle.directions.snapping import NO_START_CLASSES, find_nearest_road_point
from tuvalle.directions.steps import build_steps
from tuvalle.directions.storage import load_adjacency
from tuvalle.directions.traversals import RoadPoint, Traversal, build_vertices, find_traversals
from tuvalle.directions.water import crosses_water
from tuvalle.projection import project_position, unproject_points

# Walking in terrain at 4 km/h, on a way a third longer than the straight line.
STRAIGHT_LINE_WALKING_SPEED_MPS = 3 / 3.6
# Someone this close to the destination is not sent to drive to its parking area.
ARRIVED_DISTANCE_M = 25


@dataclass(frozen=True)
class LoadedGraph:
    version: UUID
    adjacency: Adjacency
    finder: PathFinder


class DirectionsPlanner:
    """Keeps the road graph in memory, and reloads it when an import has replaced it."""

    def __init__(self) -> None:
        self.graph: LoadedGraph | None = None

    def plan_trip(
        self, session: Session, origin: Position, destination: Position
    ) -> Directions | Refusal:
        # The lock holds off an import's table swap, so the version and the edges stay in step.
        session.execute(text("LOCK TABLE road_edges IN ACCESS SHARE MODE"))
        stored_graph = session.scalar(select(RoadGraph))
        if stored_graph is None:
            return Refusal.NO_ROAD_GRAPH

        origin_point, target = project_position(origin), project_position(destination)
        start = find_nearest_road_point(session, origin_point, NO_START_CLASSES)
        if start is None:
            return Refusal.ORIGIN_FAR_FROM_ROAD
        stop = choose_stop(session, destination)
        if stop is None:
            return Refusal.DESTINATION_FAR_FROM_ROAD
        end = stop.road_point
        if origin_point.distance(target) < ARRIVED_DISTANCE_M:
            start = end

        graph = self.load_graph(session, stored_graph.version)
        traversals = find_traversals(session, graph.adjacency, graph.finder, start, end)
        steps = build_steps(graph.adjacency, traversals, end)
        walk_m = end.point.distance(target)
        is_across_water = not stop.is_known_dry and crosses_water(session, end.point, target)
        walk_s = None if is_across_water else round(walk_m / STRAIGHT_LINE_WALKING_SPEED_MPS)
        return Directions(
            distance_m=sum(step.distance_m for step in steps),
            duration_s=sum(step.duration_s for step in steps),
            geometry=build_geometry(traversals, end),
            steps=steps,
            road_end=RoadEnd(
                kind=stop.kind, lat=steps[-1].lat, lon=steps[-1].lon, parking_name=stop.parking_name
            ),
            origin_off_road_distance_m=round(origin_point.distance(start.point)),
            off_road_distance_m=round(walk_m),
            crosses_water=is_across_water,
            off_road_duration_s=walk_s,
            is_sample=stored_graph.is_sample,
        )

    def load_graph(self, session: Session, version: UUID) -> LoadedGraph:
        if self.graph is None or self.graph.version != version:
            # The old graph goes first, so that two never fill the memory together.
            self.graph = None
            adjacency = load_adjacency(session.connection())
            self.graph = LoadedGraph(version, adjacency, PathFinder(adjacency))
        return self.graph


def build_geometry(traversals: list[Traversal], end: RoadPoint) -> DirectionsGeometry:
    vertices = build_vertices(traversals) if traversals else [end.point.coords[0]] * 2
    coordinates = unproject_points(vertices).tolist()
    # Validating thousands of coordinates would take as long as finding the path.
    return DirectionsGeometry.model_construct(coordinates=coordinates)
