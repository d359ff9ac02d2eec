"""Reads the roads and barriers of an OpenStreetMap extract."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import orjson
import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from scipy.spatial import KDTree

from tuvalle.directions import osm_tags
from tuvalle.directions.osm_tags import Tags
from tuvalle.directions.roads import MAX_MAJOR_RANK, Road, RoadClass, RoadNetwork
from tuvalle.importers.errors import ImportFailedError
from tuvalle.projection import Points, project_points

HIGHWAY_VALUES = ", ".join(f"'{value}'" for value in osm_tags.HIGHWAYS)
ROAD_CONDITION = f"""highway IN ({HIGHWAY_VALUES}) OR other_tags LIKE '%"route":"ferry"%'"""
BATCH_SIZE = 50_000
FERRY_QUAY_RADIUS_M = 300
SAME_VERTEX_DISTANCE_M = 0.01


def read_road_network(path: Path) -> RoadNetwork:
    roads: list[Road] = []
    # Most ways repeat another's description, so sharing the tuples saves most of their memory.
    shared_roads: dict[Road, Road] = {}
    vertex_batches, vertex_counts = [], []
    for tags_batch, geometries in read_layer(path, "lines", ["name", "highway"], ROAD_CONDITION):
        parsed_roads = [osm_tags.parse_road(tags) for tags in tags_batch]
        lines = geometries[[road is not None for road in parsed_roads]]
        roads += [shared_roads.setdefault(road, road) for road in parsed_roads if road is not None]
        vertex_batches.append(project_points(shapely.get_coordinates(lines)))
        vertex_counts.append(shapely.get_num_coordinates(lines))
    if not roads:
        raise ImportFailedError(f"{path.name} has no roads that a car can use")

    vertices = np.concatenate(vertex_batches)
    vertex_batches.clear()
    if not np.isfinite(vertices).all():
        raise ImportFailedError(f"{path.name} has roads too far from Finland to project")
    road_indices = np.repeat(np.arange(len(roads), dtype=np.int32), np.concatenate(vertex_counts))
    is_major = np.array([road.road_class.rank <= MAX_MAJOR_RANK for road in roads])
    is_ferry = np.array([road.road_class == RoadClass.FERRY for road in roads])
    barriers = read_barriers(
        path, vertices[is_major[road_indices]], vertices[is_ferry[road_indices]]
    )
    return RoadNetwork(roads, vertices, road_indices, barriers)


def read_barriers(path: Path, major_road_vertices: Points, ferry_vertices: Points) -> Points:
    """An untagged gate is taken as locked, except on a public through road or at a ferry quay."""
    major_road_tree, ferry_tree = KDTree(major_road_vertices), KDTree(ferry_vertices)
    batches = [np.empty((0, 2))]
    for tags_batch, geometries in read_layer(path, "points", ["barrier"], "barrier <> ''"):
        points = project_points(shapely.get_coordinates(geometries))
        is_passable = np.array([osm_tags.is_barrier_passable(tags) for tags in tags_batch])
        is_untagged_gate = np.array([osm_tags.is_untagged_gate(tags) for tags in tags_batch])
        is_public = (major_road_tree.query(points)[0] < SAME_VERTEX_DISTANCE_M) | (
            ferry_tree.query(points)[0] < FERRY_QUAY_RADIUS_M
        )
        batches.append(points[~is_passable & ~(is_untagged_gate & is_public)])
    return np.concatenate(batches)


def read_layer(
    path: Path, layer: str, columns: list[str], condition: str
) -> Iterator[tuple[list[Tags], shapely.Geometry]]:
    """Yield batches of tags and geometries. `columns` are the tags that GDAL keeps apart."""
    with TemporaryDirectory() as directory:
        # GDAL would write its node index, gigabytes for Finland, to the working directory.
        pyogrio.set_gdal_config_options({"CPL_TMPDIR": directory})
        try:
            _, _, wkb_values, fields = pyogrio.raw.read(
                path,
                layer=layer,
                columns=[*columns, "other_tags"],
                where=condition,
                TAGS_FORMAT="json",
            )
        except (DataSourceError, DataLayerError, ValueError) as error:
            raise ImportFailedError(
                f"cannot read {path.name} as an OpenStreetMap extract ({error})"
            ) from error
        finally:
            pyogrio.set_gdal_config_options({"CPL_TMPDIR": None})

    for start in range(0, len(wkb_values), BATCH_SIZE):
        batch = slice(start, start + BATCH_SIZE)
        tags_batch = [
            orjson.loads(other_tags or "{}")
            | {key: value for key, value in zip(columns, values, strict=True) if value}
            for *values, other_tags in zip(*(field[batch] for field in fields), strict=True)
        ]
        yield tags_batch, shapely.from_wkb(wkb_values[batch])
        # Releasing each batch keeps the raw and the converted data from peaking together.
        for array in (wkb_values, *fields):
            array[batch] = None
