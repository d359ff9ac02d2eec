"""Trails and ski tracks with elevation, and the sites along them."""

from dataclasses import dataclass
from random import Random

import numpy as np
from numpy.random import Generator

from dev.sample_data.basemap import Basemap
from dev.sample_data.names import generate_genitive_name
from dev.sample_data.places import CLOSED_SHARE, DESCRIBED_SHARE, Sites, draw_attribute
from dev.sample_data.shapes import connect_points, generate_line, generate_loop
from tuvalle.importers.records import RouteRecord
from tuvalle.places.enums import Category
from tuvalle.projection import Points, unproject_points
from tuvalle.routes.enums import RouteType

STEP_M = 40
NETWORK_SHARE = 0.06
SITE_SPACING_M = 2600
SITE_CATEGORIES = (*[Category.LEAN_TO] * 3, *[Category.CAMPFIRE] * 3, Category.KOTA)
# Wavelength and amplitude of the terrain's undulations.
TERRAIN_WAVES_M = ((9000, 30), (3100, 18), (1300, 9), (520, 4), (210, 1.5))


@dataclass(frozen=True)
class RouteProfile:
    share: float
    # Near a town, on a shore, rural.
    location_shares: tuple[float, float, float]
    median_length_m: float
    loop_share: float
    loop_nouns: tuple[str, ...]
    line_nouns: tuple[str, ...]
    description: str
    lit: tuple[float, float] = (0.03, 0.5)


ROUTE_PROFILES = {
    RouteType.HIKING: RouteProfile(
        share=0.5,
        location_shares=(0.3, 0.2, 0.5),
        median_length_m=6500,
        loop_share=0.6,
        loop_nouns=("kierros", "luontopolku", "rengasreitti"),
        line_nouns=("polku", "retkeilyreitti", "taival"),
        description="Merkitty maastoon oranssilla. Märimmissä kohdissa on pitkospuut.",
    ),
    RouteType.SKI: RouteProfile(
        share=0.38,
        location_shares=(0.85, 0, 0.15),
        median_length_m=4500,
        loop_share=0.85,
        loop_nouns=("latu", "kuntolatu", "hiihtolenkki"),
        line_nouns=("yhdyslatu", "retkilatu"),
        description="Perinteisen ja vapaan tyylin latu. Kävely ladulla on kielletty.",
        lit=(0.5, 0.38),
    ),
    RouteType.BIKE: RouteProfile(
        share=0.12,
        location_shares=(0.55, 0.05, 0.4),
        median_length_m=11_000,
        loop_share=0.6,
        loop_nouns=("maastopyörälenkki", "pyöräkierros"),
        line_nouns=("pyöräreitti",),
        description="Neulaspolkua ja metsäautotietä. Väistäthän patikoijia.",
    ),
}


def generate_routes(
    rng: Generator, basemap: Basemap, count: int
) -> tuple[list[RouteRecord], Sites]:
    random = Random(rng.random())
    routes: list[RouteRecord] = []
    sites: list[tuple[Category, Points]] = []
    counts = rng.multinomial(count, [profile.share for profile in ROUTE_PROFILES.values()])
    for (route_type, profile), type_count in zip(ROUTE_PROFILES.items(), counts, strict=True):
        starts = basemap.sample_land(rng, type_count, profile.location_shares)
        for start, municipality in zip(
            starts, basemap.find_municipality_names(starts), strict=True
        ):
            is_loop = random.random() < profile.loop_share
            parts = generate_parts(rng, basemap, start, profile.median_length_m, is_loop)
            noun = random.choice(profile.loop_nouns if is_loop else profile.line_nouns)
            routes.append(
                RouteRecord(
                    source_id=f"route-{len(routes) + 1}",
                    name=f"{generate_genitive_name(random, start[1])} {noun}",
                    type=route_type,
                    parts=[add_elevations(part) for part in parts],
                    lit=draw_attribute(random, profile.lit),
                    description=profile.description if random.random() < DESCRIBED_SHARE else None,
                    temporarily_closed=random.random() < CLOSED_SHARE,
                    municipality_name=municipality,
                )
            )
            sites += generate_route_sites(rng, basemap, parts[0])
    points = np.array([point for _, point in sites]).reshape(-1, 2)
    return routes, Sites([category for category, _ in sites], points)


def generate_parts(
    rng: Generator, basemap: Basemap, start: Points, median_length_m: float, is_loop: bool
) -> list[Points]:
    """Return lines on land from `start`. Each attempt that meets water shortens the next."""
    length_m = median_length_m * rng.lognormal(sigma=0.5)
    while True:
        line = (generate_loop if is_loop else generate_line)(rng, length_m, STEP_M)
        parts = [line - line[0] + start]
        if is_loop and rng.random() < NETWORK_SHARE:
            shortcut_ends = parts[0][[len(line) // 4, len(line) * 2 // 3], None]
            parts.append(connect_points(rng, shortcut_ends[0], shortcut_ends[1], 40)[0])
        if all(basemap.is_on_land(part).all() for part in parts):
            return parts
        length_m *= 0.95


def add_elevations(points: Points) -> Points:
    """Return rows of longitude, latitude and elevation. The terrain rises towards the north."""
    x, y = points.T
    relief = 1 + (y - 6_650_000) / 700_000
    undulation = sum(
        amplitude
        * np.sin(2 * np.pi * (0.8 * x + 0.6 * y) / wavelength)
        * np.cos(2 * np.pi * (0.7 * y - 0.5 * x) / wavelength)
        for wavelength, amplitude in TERRAIN_WAVES_M
    )
    return np.column_stack([unproject_points(points), (relief * (85 + undulation)).round(1)])


def generate_route_sites(
    rng: Generator, basemap: Basemap, line: Points
) -> list[tuple[Category, Points]]:
    """Return parking at the start, then shelters and fire sites at uneven intervals."""
    interval = SITE_SPACING_M // STEP_M
    rest_indices = np.arange(interval // 2, len(line) - interval // 3, interval)
    rest_indices += rng.integers(-interval // 4, interval // 4, len(rest_indices))
    categories = [SITE_CATEGORIES[rng.integers(len(SITE_CATEGORIES))] for _ in rest_indices]
    points = line[[0, *rest_indices]] + rng.normal(scale=25, size=(len(categories) + 1, 2))
    sites = zip([Category.PARKING, *categories], points, basemap.is_on_land(points), strict=True)
    return [(category, point) for category, point, is_on_land in sites if is_on_land]
