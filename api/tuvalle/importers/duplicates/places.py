"""Decides whether two providers' places are the same place."""

import re
from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from rapidfuzz import fuzz
from sqlalchemy import Connection, text

from tuvalle.importers.classification import SHELTER_CATEGORIES
from tuvalle.importers.duplicates.candidates import Match, find_neighbour_pairs
from tuvalle.places.enums import AccessType, Category
from tuvalle.projection import project_points

SIMILAR_NAME_DISTANCE_M = 150
GENERIC_NAME_DISTANCE_M = 50
SAME_POSITION_DISTANCE_M = 10
# Two providers put the marker of one park wherever they like.
PARK_DISTANCE_M = 50_000
MIN_NAME_SIMILARITY = 85

GENERIC_WORD = re.compile(
    r"(?:autio|varaus|vuokra|päivä|puoli|tauko|tuli|tulenteko|nuotio|grilli?|keitto|uima|ulko"
    r"|pysäköinti|parkki|kota|laavu)?(?:laavu|kota|kammi|tupa|sauna|katos|paikka|plats)\b"
    r"|\b(?:uimaranta|kansallispuisto|pysäköinti(?:alue)?|frisbeegolfrata|ulkokuntosali|vindskydd"
    r"|karavaanialue|nationalpark|ja|och|lean.to|shelter|hut|campfire|beach|parking)\b"
)


class PlaceCandidate(NamedTuple):
    id: int
    provider_name: str
    name: str
    category: str
    access_type: str | None
    lon: float
    lat: float


def extract_distinctive_name(name: str) -> str:
    """Return "kotavaaran" for "Kotavaaran laavu", and "" for "Laavu"."""
    return " ".join(re.findall(r"\w+", GENERIC_WORD.sub(" ", name.casefold())))


def has_similar_name(first_name: str, second_name: str) -> bool:
    similarity = fuzz.token_sort_ratio(first_name, second_name)
    return bool(first_name and second_name) and similarity >= MIN_NAME_SIMILARITY


def match_places(first: PlaceCandidate, second: PlaceCandidate, distance_m: float) -> Match | None:
    # An open hut and a reservable hut often share a yard and a name.
    if {first.access_type, second.access_type} == {AccessType.OPEN, AccessType.RESERVATION}:
        return None
    first_name = extract_distinctive_name(first.name)
    second_name = extract_distinctive_name(second.name)
    first_numbers, second_numbers = re.findall(r"\d+", first_name), re.findall(r"\d+", second_name)
    if first_numbers and second_numbers and first_numbers != second_numbers:
        return None

    is_identical_name = first.name.casefold() == second.name.casefold()
    is_similar_name = has_similar_name(first_name, second_name)
    if first.category != second.category:
        is_match = is_identical_name and distance_m <= SAME_POSITION_DISTANCE_M
    elif is_similar_name:
        is_match = distance_m <= SIMILAR_NAME_DISTANCE_M or first.category == Category.NATIONAL_PARK
    elif first_name and second_name:
        is_match = distance_m <= SAME_POSITION_DISTANCE_M
    else:
        is_match = distance_m <= GENERIC_NAME_DISTANCE_M
    has_different_names = not (is_identical_name or is_similar_name)
    difference_count = has_different_names + (first.category != second.category)
    return Match(difference_count, distance_m, first.id, second.id) if is_match else None


def find_place_matches(connection: Connection) -> Iterator[Match]:
    statement = f"SELECT {', '.join(PlaceCandidate._fields)} FROM places WHERE retired_at IS NULL"
    # Providers disagree on which kind of shelter a structure is, so those are searched together.
    groups: defaultdict[str, list[PlaceCandidate]] = defaultdict(list)
    for place in map(PlaceCandidate._make, connection.execute(text(statement))):
        groups["shelter" if place.category in SHELTER_CATEGORIES else place.category].append(place)

    for group_name, places in groups.items():
        points = project_points(np.array([(place.lon, place.lat) for place in places]))
        provider_names = [place.provider_name for place in places]
        is_park = group_name == Category.NATIONAL_PARK
        radius_m = PARK_DISTANCE_M if is_park else SIMILAR_NAME_DISTANCE_M
        for first, second, distance_m in find_neighbour_pairs(points, provider_names, radius_m):
            if match := match_places(places[first], places[second], distance_m):
                yield match
