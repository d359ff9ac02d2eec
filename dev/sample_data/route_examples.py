"""One route with a fixed name for each shape that the app shows differently."""

from collections.abc import Callable
from dataclasses import replace
from typing import NamedTuple

import numpy as np
from numpy.random import Generator

from dev.sample_data.basemap import Basemap
from dev.sample_data.routes import STEP_M, add_elevations
from dev.sample_data.shapes import connect_points
from tuvalle.importers.records import RouteRecord
from tuvalle.projection import Points, project_points
from tuvalle.routes.enums import RouteType

SEED = 1
VERTEX_COUNT_RANGE = range(5000 // STEP_M, 9000 // STEP_M)
GAP_VERTEX_COUNT = 12


def keep_line(_rng: Generator, line: Points) -> list[Points]:
    return [line]


def split_sections(_rng: Generator, line: Points) -> list[Points]:
    return [section[:-GAP_VERTEX_COUNT] for section in np.array_split(line, 3)]


def generate_branch(rng: Generator, line: Points, fraction: float, ratio: float) -> Points:
    """Return a branch from `fraction` of `line`, square to its chord and `ratio` times as long."""
    start = line[round(fraction * len(line))]
    end = start + (line[-1] - line[0])[::-1] * (ratio, -ratio)
    branch: Points = connect_points(rng, start[None], end[None], vertex_count=20)[0]
    return branch


def add_spurs(rng: Generator, line: Points) -> list[Points]:
    return [line, generate_branch(rng, line, 0.3, 0.08), generate_branch(rng, line, 0.7, -0.12)]


def add_long_branches(rng: Generator, line: Points) -> list[Points]:
    return [line, generate_branch(rng, line, 0.4, 0.4), generate_branch(rng, line, 0.6, -0.4)]


class RouteExample(NamedTuple):
    # No generated name starts like these, so each is unique.
    name: str
    build_parts: Callable[[Generator, Points], list[Points]]
    is_loop: bool = False
    has_elevation: bool = True


ROUTE_EXAMPLES = (
    RouteExample("Kuukkelin taival", keep_line),
    RouteExample("Helmipöllön kierros", keep_line, is_loop=True),
    RouteExample("Riekon polku", add_spurs),
    RouteExample("Ahman retkeilyreitti", split_sections),
    RouteExample("Majavan polut", add_long_branches),
    RouteExample("Tilhen luontopolku", keep_line, is_loop=True, has_elevation=False),
)


def insert_route_examples(basemap: Basemap, routes: list[RouteRecord]) -> None:
    """Rewrite the last suitable routes as the examples, which so keep the sites along them."""
    rng = np.random.default_rng(SEED)
    indexes = (index for index in reversed(range(len(routes))) if is_plain_hike(routes[index]))
    for example in ROUTE_EXAMPLES:
        for index in indexes:
            line = project_points(routes[index].parts[0][:, :2])
            parts = example.build_parts(rng, line)
            is_loop = np.array_equal(line[0], line[-1])
            if is_loop == example.is_loop and basemap.is_on_land(np.vstack(parts)).all():
                elevation_factor = (1, 1, 1 if example.has_elevation else np.nan)
                rows = [add_elevations(part) * elevation_factor for part in parts]
                routes[index] = replace(routes[index], name=example.name, parts=rows)
                break


def is_plain_hike(route: RouteRecord) -> bool:
    return (
        route.type == RouteType.HIKING
        and not route.temporarily_closed
        and len(route.parts) == 1
        and len(route.parts[0]) in VERTEX_COUNT_RANGE
    )
