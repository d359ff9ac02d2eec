"""Small OpenStreetMap files, drawn in metres east and north of a point in central Finland."""

from xml.etree.ElementTree import Element, ElementTree, SubElement

import numpy as np
import shapely
from sqlalchemy.orm import Session

from tuvalle.coordinates import Position
from tuvalle.directions.osm import read_road_network
from tuvalle.directions.service import DirectionsPlanner
from tuvalle.directions.storage import replace_road_graph
from tuvalle.importers.records import ProviderRecord
from tuvalle.importers.water import import_water
from tuvalle.places.enums import Source
from tuvalle.projection import project_points, unproject_points

ORIGIN = np.array([500_000, 6_900_000])


def get_position(point):
    lon, lat = unproject_points(ORIGIN + point)[0].tolist()
    return Position(lat, lon)


def get_point(position):
    return tuple((project_points([position.lon, position.lat])[0] - ORIGIN).round().tolist())


def add_tags(element, tags):
    for key, value in tags.items():
        SubElement(element, "tag", k=key, v=value)


class RoadMap:
    def __init__(self, engine, path):
        self.engine = engine
        self.path = path
        self.ways = []
        self.tags_by_point = {}
        self.planner = DirectionsPlanner()

    def add_way(self, *points, **tags):
        self.ways.append((points, tags))
        for point in points:
            self.tags_by_point.setdefault(point, {})

    def add_road(self, *points, highway="unclassified", **tags):
        self.add_way(*points, highway=highway, **tags)

    def add_barrier(self, point, barrier="gate", **tags):
        self.tags_by_point[point] = {"barrier": barrier, **tags}

    def add_lake(self, polygon):
        lake = shapely.transform(polygon, lambda points: unproject_points(ORIGIN + points))
        import_water(self.engine, ProviderRecord("water", Source.REGISTRY), "lake", [lake])

    def write_file(self):
        root = Element("osm", version="0.6")
        node_ids = {point: str(index) for index, point in enumerate(self.tags_by_point, 1)}
        for point, tags in self.tags_by_point.items():
            position = get_position(point)
            coordinates = {"lat": str(position.lat), "lon": str(position.lon)}
            add_tags(SubElement(root, "node", coordinates, id=node_ids[point]), tags)
        for way_id, (points, tags) in enumerate(self.ways, 1):
            way = SubElement(root, "way", id=str(way_id))
            for point in points:
                SubElement(way, "nd", ref=node_ids[point])
            add_tags(way, tags)
        ElementTree(root).write(self.path, encoding="utf-8", xml_declaration=True)
        return self.path

    def import_roads(self):
        with self.engine.begin() as connection:
            replace_road_graph(connection, read_road_network(self.write_file()))

    def plan_trip(self, origin, destination):
        with Session(self.engine) as session:
            return self.planner.plan_trip(session, get_position(origin), get_position(destination))

    def import_and_plan(self, origin, destination):
        self.import_roads()
        return self.plan_trip(origin, destination)
