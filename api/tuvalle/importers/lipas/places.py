"""Converts LIPAS point and area sites, and locations of interest, to places."""

from collections.abc import Sequence

import shapely

from tuvalle.coordinates import Position
from tuvalle.importers.classification import (
    SHELTER_CATEGORIES,
    classify_name,
    read_access_type_from_name,
)
from tuvalle.importers.errors import InvalidRecordError
from tuvalle.importers.finland import require_line_in_finland, require_position_in_finland
from tuvalle.importers.lipas import attributes
from tuvalle.importers.lipas.firewood import read_firewood
from tuvalle.importers.lipas.schemas import (
    CLOSED_STATUS,
    Feature,
    LocationOfInterest,
    Point,
    Polygon,
    Site,
)
from tuvalle.importers.lipas.text import compile_words, split_sentences
from tuvalle.importers.records import PlaceRecord
from tuvalle.importers.shapes import build_outline, find_marker_position
from tuvalle.places.enums import AccessType, Category

# For the three shelter codes, this is the category of a site whose name and comment say nothing.
SITE_CATEGORIES = {
    111: Category.NATIONAL_PARK,
    202: Category.CARAVAN_AREA,
    206: Category.CAMPFIRE,
    207: Category.PARKING,
    301: Category.LEAN_TO,
    302: Category.WILDERNESS_HUT,
    1130: Category.OUTDOOR_GYM,
    1180: Category.DISC_GOLF,
    3220: Category.BEACH,
    3230: Category.BEACH,
}
# The category, and the name of a location that has none.
LOI_TYPES = {
    "fire-pit": (Category.CAMPFIRE, "Tulentekopaikka"),
    "cooking-shelter": (Category.CAMPFIRE, "Keittokatos"),
    "reservation-campsite": (Category.CAMPFIRE, "Varaustulentekopaikka"),
    "sauna": (Category.SAUNA, "Sauna"),
    "sauna-rental": (Category.SAUNA, "Vuokrasauna"),
    "parking-spot": (Category.PARKING, "Pysäköintipaikka"),
}
RESERVED_LOI_TYPES = {"reservation-campsite", "sauna-rental"}

CARAVAN_WORDS = compile_words(
    r"\w*(?:karavaan|caravan)|matkailu(?:auto|ajoneuvo|vaunu)|asunto(?:auto|vaunu)|matkaparkki",
    r"vaunu(?:paik|alue)|sf-?c\b|husvagn|husbil|ställplats",
)
NEGATION = compile_words(r"ei(?:kä|vät)?\b|kiel")


def classify_shelter(site: Site) -> Category:
    default_category = SITE_CATEGORIES[site.type_code]
    category = classify_name(site.name)
    if category is None and default_category == Category.LEAN_TO:
        # A comment lists what is nearby too, so only its first words name the site itself.
        first_words = " ".join(site.comment.split(",")[0].split()[:2])
        category = classify_name(site.marketing_name) or classify_name(first_words)
    return category or default_category


def classify_site(site: Site) -> Category | None:
    """Return None for a site of a mixed type code that is not in any of our categories."""
    category = SITE_CATEGORIES[site.type_code]
    if category in SHELTER_CATEGORIES:
        return classify_shelter(site)
    if category == Category.PARKING and not site.properties.is_parking:
        return None
    if category == Category.CARAVAN_AREA:
        sentences = [site.name, *split_sentences(site.comment)]
        if not any(CARAVAN_WORDS.search(s) and not NEGATION.search(s) for s in sentences):
            return None
    return category


def read_location(features: Sequence[Feature]) -> tuple[Position, shapely.MultiPolygon | None]:
    geometries = [feature.geometry for feature in features]
    if isinstance(geometries[0], Point):
        lon, lat = geometries[0].coordinates[:2]
        require_position_in_finland("geometries", lat, lon)
        return Position(lat, lon), None
    polygons = []
    for geometry in geometries:
        if not isinstance(geometry, Polygon):
            raise InvalidRecordError("geometries", "is not a point or polygons")
        shell, *holes = ([vertex[:2] for vertex in ring] for ring in geometry.coordinates)
        polygons.append(shapely.Polygon(shell, holes))
    require_line_in_finland("geometries", shapely.get_coordinates(polygons))
    outline = build_outline(polygons)
    return find_marker_position(outline), outline


def read_text_attributes(place: PlaceRecord, is_free_use: bool | None) -> None:
    """Fill in the attributes that the place's name and description state clearly."""
    sentences = split_sentences(place.description or "")
    if place.category in SHELTER_CATEGORIES or place.category == Category.SAUNA:
        name_type = read_access_type_from_name(place.name, place.category)
        text_type = attributes.read_access_restriction(sentences)
        is_name_restrictive = name_type == AccessType.RESERVATION
        place.access_type = place.access_type or (
            name_type if is_name_restrictive else text_type or name_type
        )
        place.firewood = read_firewood(sentences)
        place.overnight = attributes.read_overnight(sentences, place.access_type)
    place.wheelchair = attributes.read_wheelchair(sentences, place.name)
    place.dogs_allowed = attributes.read_dogs_allowed(sentences)
    place.keys_info = attributes.read_keys_info(sentences)
    place.cost_info = attributes.read_cost_info(sentences)
    place.free = attributes.read_free(is_free_use, place.cost_info, place.access_type)


def apply_common_rules(place: PlaceRecord, rules: set[str]) -> None:
    if "bring-own-firewood" in rules:
        place.firewood = False
    if "overnight-stay-not-allowed" in rules:
        place.overnight = False
    if any(rule.startswith("keep-pets-leashed") for rule in rules):
        place.dogs_allowed = True


def convert_place_site(
    site: Site, category: Category, municipality_name: str | None
) -> PlaceRecord:
    position, outline = read_location(site.features)
    place = PlaceRecord(
        source_id=str(site.lipas_id),
        name=site.name,
        category=category,
        lat=position.lat,
        lon=position.lon,
        lit=site.properties.is_lit,
        description=site.build_description(),
        temporarily_closed=site.status == CLOSED_STATUS,
        municipality_name=municipality_name,
        outline=outline if category == Category.NATIONAL_PARK else None,
    )
    read_text_attributes(place, site.properties.is_free_use)
    activities = site.get_published_activities().values()
    apply_common_rules(place, {rule for activity in activities for rule in activity.common_rules})
    return place


def convert_location_of_interest(location: LocationOfInterest) -> PlaceRecord:
    category, default_name = LOI_TYPES[location.loi_type]
    position, _ = read_location(location.features)
    place = PlaceRecord(
        source_id=location.id,
        name=location.name.get_text() or default_name,
        category=category,
        lat=position.lat,
        lon=position.lon,
        description=location.build_description(),
        access_type=AccessType.RESERVATION if location.loi_type in RESERVED_LOI_TYPES else None,
        temporarily_closed=location.status == CLOSED_STATUS,
    )
    read_text_attributes(place, is_free_use=None)
    if location.is_accessible is not None:
        place.wheelchair = location.is_accessible
    return place
