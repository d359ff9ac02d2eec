"""The places and routes in a list."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, exists, func, insert, select
from sqlalchemy.orm import Session, aliased, joinedload

from tuvalle.accounts.content import require_below_limit, select_merged_ids
from tuvalle.errors import InvalidRequestError
from tuvalle.lists.models import ListItem
from tuvalle.lists.schemas import ItemType, ListItemOutput
from tuvalle.places.models import Place
from tuvalle.places.schemas import PlaceDetail
from tuvalle.places.service import get_record, serialize_places
from tuvalle.routes.models import Route
from tuvalle.routes.schemas import RouteSummary

MAX_ITEMS_PER_LIST = 200
EARLIEST_ADDED_AT = datetime(2020, 1, 1, tzinfo=UTC)

RecordT = TypeVar("RecordT", Place, Route)

MODELS: dict[ItemType, type[Place | Route]] = {ItemType.PLACE: Place, ItemType.ROUTE: Route}
ID_COLUMNS = {Place: ListItem.place_id, Route: ListItem.route_id}


def build_saved_records_query(model: type[RecordT]) -> Select[RecordT, datetime]:
    """Select a list's records with `added_at`. A merged one is replaced; a hidden one left out."""
    saved = aliased(model)
    return (
        select(model, ListItem.added_at)
        .select_from(ListItem)
        .join(saved, saved.id == ID_COLUMNS[model])
        .join(model, model.id == func.coalesce(saved.merged_into_id, saved.id))
        .where(ListItem.list_id == bindparam("list_id"), ~model.hidden)
        .order_by(ListItem.added_at)
        .options(joinedload(model.provider))
    )


# Built once, because building these takes longer than running them.
SELECT_SAVED_PLACES = build_saved_records_query(Place)
SELECT_SAVED_ROUTES = build_saved_records_query(Route)


def load_items(session: Session, list_id: UUID) -> list[ListItemOutput]:
    places = dict(session.execute(SELECT_SAVED_PLACES, {"list_id": list_id}).all())
    routes = dict(session.execute(SELECT_SAVED_ROUTES, {"list_id": list_id}).all())
    records: Sequence[PlaceDetail | RouteSummary] = [
        *serialize_places(session, list(places), PlaceDetail),
        *(RouteSummary.model_validate(route) for route in routes),
    ]
    items = [
        ListItemOutput(
            item_type=ItemType.PLACE if isinstance(record, PlaceDetail) else ItemType.ROUTE,
            item_id=record.id,
            added_at=added_at,
            record=record,
        )
        for record, added_at in zip(records, [*places.values(), *routes.values()], strict=True)
    ]
    return sorted(items, key=lambda item: item.added_at, reverse=True)


def match_item(list_id: UUID, model: type[Place | Route], record_id: int) -> ColumnElement[bool]:
    return (ListItem.list_id == list_id) & ID_COLUMNS[model].in_(
        select_merged_ids(model, record_id)
    )


def add_item(
    session: Session, list_id: UUID, item_type: ItemType, item_id: int, added_at: datetime | None
) -> None:
    """The caller holds the lock on the list's owner."""
    now = datetime.now(UTC)
    if added_at and added_at < EARLIEST_ADDED_AT:
        raise InvalidRequestError(f"addedAt: must not be before {EARLIEST_ADDED_AT.year}")
    model = MODELS[item_type]
    record_id = (
        get_record(session, Place, item_id).id
        if item_type is ItemType.PLACE
        else get_record(session, Route, item_id).id
    )
    if session.scalar(select(exists().where(match_item(list_id, model, record_id)))):
        return
    item_count = session.scalar(select(func.count()).where(ListItem.list_id == list_id))
    require_below_limit(item_count, MAX_ITEMS_PER_LIST, "list_full")
    columns = {"list_id": list_id, "added_at": min(added_at or now, now)}
    session.execute(insert(ListItem).values({ID_COLUMNS[model].key: record_id, **columns}))


def remove_item(session: Session, list_id: UUID, item_type: ItemType, item_id: int) -> None:
    session.execute(delete(ListItem).where(match_item(list_id, MODELS[item_type], item_id)))
