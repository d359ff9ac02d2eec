"""The places and routes of a bounding box."""

from collections.abc import Sequence

from sqlalchemy import ARRAY, ColumnElement, Integer, and_, any_, func, literal, select
from sqlalchemy.orm import Session, joinedload

from tuvalle.coordinates import WORLD_BOUNDS, BoundingBox
from tuvalle.geometry import build_geography_point
from tuvalle.markers.schemas import ParkOutline
from tuvalle.markers.shapes import POLYGON_TYPE, build_coordinates, build_envelope
from tuvalle.markers.tiles import get_dataset_version
from tuvalle.offline_areas.schemas import MAX_NAME_LENGTH, OfflineAreaContent, OfflineAreaPreview
from tuvalle.places.enums import Category
from tuvalle.places.models import Place
from tuvalle.places.schemas import PlaceDetail
from tuvalle.places.service import serialize_places
from tuvalle.routes.models import Route
from tuvalle.routes.service import serialize_route_details

OUTLINE_ZOOM = 12


def build_place_condition(box: BoundingBox) -> ColumnElement[bool]:
    return and_(
        Place.is_visible,
        Place.lat.between(box.south, box.north),
        Place.lon.between(box.west, box.east),
    )


def build_route_condition(box: BoundingBox) -> ColumnElement[bool]:
    return and_(Route.is_visible, func.ST_Intersects(Route.geometry, build_envelope(box)))


def find_park_name(session: Session, box: BoundingBox) -> str | None:
    """Return the national park that covers most of `box`, or else the one nearest its centre."""
    envelope = build_envelope(box)
    covered_area = func.ST_Area(func.ST_ClipByBox2D(Place.outline, envelope))
    return session.scalar(
        select(Place.name)
        .where(
            Place.is_visible,
            Place.category == Category.NATIONAL_PARK,
            build_place_condition(box) | func.ST_Intersects(Place.outline, envelope),
        )
        .order_by(
            covered_area.desc().nulls_last(),
            Place.position.op("<->")(build_geography_point(box.center)),
        )
        .limit(1)
    )


def preview_area(session: Session, box: BoundingBox) -> OfflineAreaPreview:
    place_count, municipality_name = session.execute(
        select(func.count(), func.mode().within_group(Place.municipality_name)).where(
            build_place_condition(box), Place.category != Category.PARKING
        )
    ).one()
    route_count = session.scalars(select(func.count()).where(build_route_condition(box))).one()
    name = find_park_name(session, box) or municipality_name
    return OfflineAreaPreview(
        place_count=place_count,
        route_count=route_count,
        suggested_name=name[:MAX_NAME_LENGTH] if name else None,
    )


def load_places(session: Session, condition: ColumnElement[bool]) -> Sequence[Place]:
    query = select(Place).options(joinedload(Place.provider)).where(condition)
    return session.scalars(query.order_by(Place.id)).all()


def load_park_outlines(session: Session, box: BoundingBox) -> list[ParkOutline]:
    coordinates = build_coordinates(Place.outline, POLYGON_TYPE, WORLD_BOUNDS, OUTLINE_ZOOM)
    rows = session.execute(
        select(Place.id, coordinates).where(
            Place.is_visible, func.ST_Intersects(Place.outline, build_envelope(box))
        )
    )
    return [ParkOutline.model_validate(row) for row in rows if row.coordinates]


def load_content(session: Session, box: BoundingBox) -> OfflineAreaContent:
    # Read first: a change during this request then makes the area stale instead of going unseen.
    dataset_version = get_dataset_version(session)
    routes = session.scalars(
        select(Route)
        .options(joinedload(Route.provider))
        .where(build_route_condition(box))
        .order_by(Route.id)
    ).all()
    route_details = serialize_route_details(session, routes)
    route_place_ids = [int(place.id) for route in route_details for place in route.places]
    is_along_route = Place.id == any_(literal(route_place_ids, ARRAY(Integer)))
    places = load_places(session, build_place_condition(box) | is_along_route)
    return OfflineAreaContent(
        dataset_version=dataset_version,
        places=serialize_places(session, places, PlaceDetail),
        routes=route_details,
        parks=load_park_outlines(session, box),
    )
