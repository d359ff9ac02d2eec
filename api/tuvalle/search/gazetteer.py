"""Finds locations by their names, inflected or partly typed."""

from collections.abc import Collection, Iterable, Sequence
from typing import NamedTuple

from sqlalchemy import ARRAY, Text, any_, func, literal, select
from sqlalchemy.orm import Session

from tuvalle.search.enums import LocationKind, SearchLanguage
from tuvalle.search.inflection import Case, generate_name_forms
from tuvalle.search.models import MAX_NAME_LENGTH, Location, LocationSpelling
from tuvalle.search.municipalities import load_regions
from tuvalle.search.schemas import DEFAULT_RADIUS_KM, GeocodeQuery, NamedLocation
from tuvalle.search.text import fold_text

MAX_PREFIX_MATCHES = 200


class NameMatch(NamedTuple):
    spelling: str
    case: Case
    is_bundled: bool


def match_names(session: Session, phrases: Collection[str]) -> dict[str, NameMatch]:
    """Return the name that each of the folded `phrases` is a form of, where there is one."""
    # Folding can expand one character to fifteen, so the input limit does not bound a phrase.
    stems = {
        phrase[:length]
        for phrase in phrases
        for length in range(1, min(len(phrase), MAX_NAME_LENGTH) + 1)
    }
    rows = session.execute(
        select(LocationSpelling.spelling, func.min(LocationSpelling.location_id) < 0)
        .where(LocationSpelling.stem == any_(literal(list(stems), ARRAY(Text))))
        .group_by(LocationSpelling.spelling)
    )
    matches = [
        (phrase, NameMatch(spelling, case, is_bundled))
        for spelling, is_bundled in rows
        for phrase, case in generate_name_forms(spelling).items()
        if phrase in phrases
    ]
    # The last match of a phrase wins: a bundled name, then the longest, which is least inflected.
    matches.sort(key=lambda item: (item[1].is_bundled, len(item[1].spelling), item[1].spelling))
    return dict(matches)


def find_locations(session: Session, spelling: str, limit: int) -> Sequence[Location]:
    """Return the locations named `spelling`, best known first."""
    return session.scalars(
        select(Location)
        .join(LocationSpelling, LocationSpelling.location_id == Location.id)
        .where(LocationSpelling.spelling == spelling)
        .order_by(Location.rank, func.abs(Location.id))
        .limit(limit)
    ).all()


def find_locations_by_prefix(session: Session, prefix: str) -> list[Location]:
    """Return bundled locations, then imported ones. Each part is one bounded index scan."""
    locations: list[Location] = []
    for origin in (LocationSpelling.location_id < 0, LocationSpelling.location_id > 0):
        ids = (
            select(LocationSpelling.location_id)
            .where(origin, LocationSpelling.spelling.between(prefix, prefix + "\U0010ffff"))
            .order_by(LocationSpelling.spelling)
            .limit(MAX_PREFIX_MATCHES)
        )
        locations += session.scalars(
            select(Location).where(Location.id.in_(ids)).order_by(Location.rank, Location.name)
        )
    return locations


def serialize_locations(
    locations: Iterable[Location], language: SearchLanguage
) -> list[NamedLocation]:
    items = []
    for location in locations:
        region = load_regions().get(location.region_code or 0)
        item = NamedLocation(
            name=(language is SearchLanguage.SWEDISH and location.swedish_name) or location.name,
            kind=location.kind,
            municipality_name=location.municipality_name,
            region=region[language] if region else None,
            lat=location.lat,
            lon=location.lon,
            radius_km=DEFAULT_RADIUS_KM,
        )
        if region and location.kind is LocationKind.REGION:
            item.name, item.region = region[language], None
            item.radius_km = float(region["radius_km"])
        items.append(item)
    return items


def geocode_name(session: Session, query: GeocodeQuery) -> list[NamedLocation]:
    """Return the locations that `query.q` names, then those whose name starts with it."""
    phrase = fold_text(query.q)
    if not phrase:
        return []
    match = match_names(session, {phrase}).get(phrase)
    exact_matches = find_locations(session, match.spelling, query.limit) if match else []
    locations = dict.fromkeys([*exact_matches, *find_locations_by_prefix(session, phrase)])
    bundled_first = sorted(locations, key=lambda location: location.id > 0)
    return serialize_locations(bundled_first[: query.limit], query.language)
