"""Places: first where they are, then what is known about them."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

import numpy as np
import shapely
from numpy.random import Generator
from scipy.spatial import KDTree

from dev.sample_data.basemap import Basemap
from dev.sample_data.names import generate_genitive_name
from dev.sample_data.place_profiles import KEY_INSTRUCTIONS, PLACE_PROFILES, YesNoShares
from dev.sample_data.shapes import generate_loop
from tuvalle.importers.records import PlaceRecord
from tuvalle.places.enums import AccessType, Category
from tuvalle.projection import Points, unproject_points

SHORE_NAME_DISTANCE_M = 250
CLOSED_SHARE = 0.015
DESCRIBED_SHARE = 0.6
SHELTER_CATEGORIES = (Category.KOTA, Category.WILDERNESS_HUT, Category.SAUNA)


@dataclass(frozen=True)
class Sites:
    categories: list[Category]
    points: Points


def generate_sites(rng: Generator, basemap: Basemap, count: int, route_sites: Sites) -> Sites:
    """Return `count` sites, beginning with those of `route_sites` that fit."""
    categories = route_sites.categories[: count // 2]
    batches = [route_sites.points[: len(categories)]]
    shares = [profile.share for profile in PLACE_PROFILES.values()]
    counts = rng.multinomial(count - len(categories), shares)
    for (category, profile), category_count in zip(PLACE_PROFILES.items(), counts, strict=True):
        categories += [category] * category_count
        batches.append(basemap.sample_land(rng, category_count, profile.location_shares))
    return Sites(categories, np.concatenate(batches))


def generate_places(
    rng: Generator, basemap: Basemap, sites: Sites, access_points: Points
) -> Iterator[PlaceRecord]:
    """`access_points` has a row for each site, which is NaN when the site has none."""
    # Single draws from the standard library are many times faster than from NumPy.
    random = Random(rng.random())
    shore_distances_m, _ = KDTree(basemap.shore_points).query(sites.points)
    positions = unproject_points(sites.points).tolist()
    access_positions = unproject_points(access_points).tolist()
    municipality_names = basemap.find_municipality_names(sites.points)
    for index, category in enumerate(sites.categories):
        profile = PLACE_PROFILES[category]
        point = sites.points[index]
        is_on_shore = shore_distances_m[index] < SHORE_NAME_DISTANCE_M
        name = generate_genitive_name(random, point[1], is_on_shore)
        place = PlaceRecord(
            source_id=f"place-{index + 1}",
            name=f"{name} {random.choice(profile.nouns)}",
            category=category,
            lon=positions[index][0],
            lat=positions[index][1],
            municipality_name=municipality_names[index],
        )
        if math.isfinite(access_positions[index][0]):
            place.access_lon, place.access_lat = access_positions[index]
        if category == Category.NATIONAL_PARK:
            place.outline = generate_park_outline(rng, point)
        fill_details(random, place)
        yield place


def fill_details(random: Random, place: PlaceRecord) -> None:
    profile = PLACE_PROFILES[place.category]
    place.firewood = draw_attribute(random, profile.firewood)
    place.overnight = draw_attribute(random, profile.overnight)
    place.free = draw_attribute(random, profile.free)
    place.wheelchair = draw_attribute(random, profile.wheelchair)
    place.dogs_allowed = draw_attribute(random, profile.dogs_allowed)
    place.lit = draw_attribute(random, profile.lit)
    place.temporarily_closed = random.random() < CLOSED_SHARE
    if random.random() < DESCRIBED_SHARE:
        place.description = random.choice(profile.descriptions)
    if random.random() < profile.reservation_share:
        place.access_type = AccessType.RESERVATION
        place.keys_info = random.choice(KEY_INSTRUCTIONS)
        place.free = False
    elif place.category in SHELTER_CATEGORIES and place.overnight is not None:
        place.access_type = AccessType.OPEN if place.overnight else AccessType.DAY_USE
    if place.free is False:
        place.cost_info = random.choice(profile.costs)


def draw_attribute(random: Random, shares: YesNoShares) -> bool | None:
    yes_share, no_share = shares
    draw = random.random()
    return draw < yes_share if draw < yes_share + no_share else None


def generate_park_outline(rng: Generator, center: Points) -> shapely.MultiPolygon:
    ring = generate_loop(rng, length_m=rng.uniform(20_000, 50_000), step_m=400)
    return shapely.MultiPolygon([shapely.Polygon(unproject_points(center + ring))])
