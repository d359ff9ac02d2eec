from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session, joinedload

from tuvalle.errors import NotFoundError
from tuvalle.places.enums import MAP_CATEGORIES, Category
from tuvalle.places.listing import find_record_ids, load_records
from tuvalle.places.models import Place
from tuvalle.places.schemas import PlaceQuery, PlaceSummary
from tuvalle.reviews.ratings import load_ratings
from tuvalle.routes.models import Route
from tuvalle.schemas import Page

PlaceSchemaT = TypeVar("PlaceSchemaT", bound=PlaceSummary)
RecordT = TypeVar("RecordT", Place, Route)


def get_record(session: Session, model: type[RecordT], record_id: int) -> RecordT:
    """Return the record with its provider, or the record that it was merged into.

    A retired record is returned; a hidden one is not found.
    """
    visited_ids = set()
    next_id: int | None = record_id
    record: Any = None
    while next_id is not None and next_id not in visited_ids:
        visited_ids.add(next_id)
        record = session.get(model, next_id, options=[joinedload(model.provider)])
        next_id = record.merged_into_id if record else None
    if not isinstance(record, model) or record.hidden:
        raise NotFoundError(f"No {model.__name__.lower()} has id {record_id}")
    return record


def get_loaded_columns(place: Place) -> dict[str, Any]:
    """Pydantic reads a dictionary five times faster than the attributes of a mapped object."""
    columns = vars(place)
    return columns | {"provider": vars(place.provider)} if "provider" in columns else columns


def serialize_places(
    session: Session, places: Sequence[Place], schema: type[PlaceSchemaT]
) -> list[PlaceSchemaT]:
    """Return `places` as `schema`, with their ratings."""
    ratings = load_ratings(session, [place.id for place in places])
    items = [schema.model_validate(get_loaded_columns(place)) for place in places]
    for place, item in zip(places, items, strict=True):
        if place.id in ratings:
            item.rating_avg, item.rating_count = ratings[place.id]
    return items


def build_category_condition(categories: Sequence[Category]) -> ColumnElement[bool]:
    if not categories or set(categories) == set(MAP_CATEGORIES):
        # This form matches a partial index, which counts the places without reading a category.
        return Place.category != Category.PARKING
    return Place.category.in_(categories)


def find_places(session: Session, query: PlaceQuery) -> Page[PlaceSummary]:
    category_condition = build_category_condition(query.category)
    ids, total_count = find_record_ids(session, Place, query, category_condition)
    return Page(
        items=serialize_places(session, load_records(session, Place, ids), PlaceSummary),
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )
