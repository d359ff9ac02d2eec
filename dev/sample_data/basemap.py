"""The base map's land and towns in metres, and random positions on them."""

from pathlib import Path
from typing import Any

import numpy as np
import orjson
import shapely
from numpy.random import Generator
from scipy.spatial import KDTree

from tuvalle.projection import Mask, Points, project_points

BASEMAP_DIRECTORY = Path(__file__).parent.parent / "basemap"
# Rural density halves with each such distance northwards.
DENSITY_HALVING_DISTANCE_M = 330_000
COASTAL_WATER_WIDTH_DEGREES = 0.5


def read_layer(name: str) -> tuple[list[shapely.Geometry], list[dict[str, Any]]]:
    features = orjson.loads((BASEMAP_DIRECTORY / f"{name}.geojson").read_bytes())["features"]
    geometries = [shapely.geometry.shape(feature["geometry"]) for feature in features]
    return geometries, [feature["properties"] for feature in features]


class Basemap:
    def __init__(self) -> None:
        (neighbours, finland), _ = read_layer("land")
        all_lakes, _ = read_layer("lakes")
        towns, town_properties = read_layer("towns")

        shapely.prepare(finland)
        lakes = [lake for lake in all_lakes if finland.intersects(lake)]
        surroundings = finland.convex_hull.buffer(COASTAL_WATER_WIDTH_DEGREES)
        sea = surroundings.difference(neighbours).difference(finland)
        # Unlike the other attributes, this is in WGS84.
        self.water_polygons: list[shapely.Geometry] = [*lakes, *shapely.get_parts(sea)]

        self.land = shapely.transform(finland.difference(shapely.union_all(lakes)), project_points)
        shapely.prepare(self.land)
        shores = shapely.segmentize(shapely.transform([sea, *lakes], project_points), 300)
        self.shore_points: Points = shapely.get_coordinates(shores)

        self.town_points = project_points(shapely.get_coordinates(towns))
        self.town_populations = np.array([town["population"] for town in town_properties])
        self.municipality_names = np.array([town["municipality"] for town in town_properties])
        self.town_tree = KDTree(self.town_points)

    def is_on_land(self, points: Points) -> Mask:
        is_inside: Mask = shapely.contains_xy(self.land, points[..., 0], points[..., 1])
        return is_inside

    def find_municipality_names(self, points: Points) -> list[str]:
        names: list[str] = self.municipality_names[self.town_tree.query(points)[1]].tolist()
        return names

    def sample_land(self, rng: Generator, count: int, shares: tuple[float, float, float]) -> Points:
        """Return `count` points. `shares` divides them into near a town, on a shore and rural."""
        samplers = (self.sample_near_towns, self.sample_near_shores, self.sample_rural)
        batches = []
        for sample, missing_count in zip(samplers, rng.multinomial(count, shares), strict=True):
            while missing_count:
                candidates = sample(rng, missing_count * 2 + 10)
                batches.append(candidates[self.is_on_land(candidates)][:missing_count])
                missing_count -= len(batches[-1])
        return rng.permutation(np.concatenate([np.empty((0, 2)), *batches]))

    def sample_near_towns(self, rng: Generator, count: int) -> Points:
        weights = self.town_populations**0.65
        towns = rng.choice(len(weights), count, p=weights / weights.sum())
        spreads_m = 2000 + 9 * np.sqrt(self.town_populations[towns, None])
        points: Points = self.town_points[towns] + rng.normal(size=(count, 2)) * spreads_m
        return points

    def sample_near_shores(self, rng: Generator, count: int) -> Points:
        angles = rng.uniform(0, 2 * np.pi, count)
        offsets = np.column_stack([np.cos(angles), np.sin(angles)]) * 110
        return self.thin_northwards(rng, rng.choice(self.shore_points, count) + offsets)

    def sample_rural(self, rng: Generator, count: int) -> Points:
        west, south, east, north = self.land.bounds
        return self.thin_northwards(rng, rng.uniform((west, south), (east, north), (count, 2)))

    def thin_northwards(self, rng: Generator, points: Points) -> Points:
        densities = 0.5 ** ((points[:, 1] - self.land.bounds[1]) / DENSITY_HALVING_DISTANCE_M)
        kept_points: Points = points[rng.random(len(points)) < densities]
        return kept_points
