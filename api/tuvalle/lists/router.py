from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tuvalle.accounts.dependencies import CurrentUser, LockedUser
from tuvalle.dependencies import DatabaseSession
from tuvalle.lists import items, service
from tuvalle.lists.schemas import (
    ItemType,
    ListDetail,
    ListInput,
    ListItemInput,
    ListSummary,
    ListUpdate,
)
from tuvalle.schemas import Page, RecordIdInput

router = APIRouter(tags=["lists"])


@router.get("/lists")
def list_lists(session: DatabaseSession, user: CurrentUser) -> Page[ListSummary]:
    return service.list_lists(session, user)


@router.post("/lists", status_code=HTTPStatus.CREATED)
def create_list(session: DatabaseSession, user: LockedUser, body: ListInput) -> ListDetail:
    return service.serialize_list(session, service.create_list(session, user, body))


@router.get("/lists/{id}")
def get_list(session: DatabaseSession, user: CurrentUser, id: UUID) -> ListDetail:
    return service.serialize_list(session, service.get_list(session, user, id))


@router.patch("/lists/{id}")
def rename_list(
    session: DatabaseSession, user: LockedUser, id: UUID, body: ListUpdate
) -> ListDetail:
    saved_list = service.get_list_for_update(session, user, id)
    saved_list.name = body.name
    return service.serialize_list(session, saved_list)


@router.delete("/lists/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_list(session: DatabaseSession, user: LockedUser, id: UUID) -> None:
    session.delete(service.get_list(session, user, id))


@router.put("/lists/{id}/items/{item_type}/{item_id}")
def add_list_item(
    session: DatabaseSession,
    user: LockedUser,
    id: UUID,
    item_type: ItemType,
    item_id: RecordIdInput,
    body: ListItemInput | None = None,
) -> ListDetail:
    saved_list = service.get_list_for_update(session, user, id)
    items.add_item(session, id, item_type, item_id, body.added_at if body else None)
    return service.serialize_list(session, saved_list)


@router.delete("/lists/{id}/items/{item_type}/{item_id}")
def remove_list_item(
    session: DatabaseSession,
    user: LockedUser,
    id: UUID,
    item_type: ItemType,
    item_id: RecordIdInput,
) -> ListDetail:
    saved_list = service.get_list_for_update(session, user, id)
    items.remove_item(session, id, item_type, item_id)
    return service.serialize_list(session, saved_list)
