from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy.orm import Session, joinedload

from tuvalle.errors import NotFoundError
from tuvalle.places.enums import Category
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


def serialize_places(
    session: Session, places: Sequence[Place], schema: type[PlaceSchemaT]
) -> list[PlaceSchemaT]:
    """Return `places` as `schema`, with their ratings."""
    ratings = load_ratings(session, [place.id for place in places])
    items = [schema.model_validate(place) for place in places]
    for place, item in zip(places, items, strict=True):
        if place.id in ratings:
            item.rating_avg, item.rating_count = ratings[place.id]
    return items


def find_places(session: Session, query: PlaceQuery) -> Page[PlaceSummary]:
    category_condition = (
        Place.category.in_(query.category) if query.category else Place.category != Category.PARKING
    )
    ids, total_count = find_record_ids(session, Place, query, category_condition)
    return Page(
        items=serialize_places(session, load_records(session, Place, ids), PlaceSummary),
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )
