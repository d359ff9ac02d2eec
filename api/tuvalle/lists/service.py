from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuvalle.accounts.content import insert_with_client_id, require_below_limit
from tuvalle.accounts.models import User
from tuvalle.errors import NotFoundError
from tuvalle.lists.items import load_items
from tuvalle.lists.models import SavedList
from tuvalle.lists.schemas import ListDetail, ListInput, ListSummary
from tuvalle.schemas import Page

MAX_LISTS_PER_USER = 50


def list_lists(session: Session, owner: User) -> Page[ListSummary]:
    """Return all of the owner's lists on one page, the newest first."""
    saved_lists = session.scalars(
        select(SavedList)
        .where(SavedList.owner_id == owner.id)
        .order_by(SavedList.created_at.desc())
    )
    items = [ListSummary.model_validate(saved_list) for saved_list in saved_lists]
    return Page(items=items, total_count=len(items), next_cursor=None)


def find_list(session: Session, owner: User, list_id: UUID) -> SavedList | None:
    saved_list = session.get(SavedList, list_id)
    return saved_list if saved_list and saved_list.owner_id == owner.id else None


def get_list(session: Session, owner: User, list_id: UUID) -> SavedList:
    saved_list = find_list(session, owner, list_id)
    if saved_list is None:
        raise NotFoundError(f"The user has no list with id {list_id}")
    return saved_list


def get_list_for_update(session: Session, owner: User, list_id: UUID) -> SavedList:
    """Return the list with a new `updated_at`, which makes the owner's other devices reload it."""
    saved_list = get_list(session, owner, list_id)
    saved_list.updated_at = datetime.now(UTC)
    return saved_list


def create_list(session: Session, owner: User, body: ListInput) -> SavedList:
    """The caller holds the lock on `owner`."""
    if find_list(session, owner, body.id) is None:
        list_count = session.scalar(select(func.count()).where(SavedList.owner_id == owner.id))
        require_below_limit(list_count, MAX_LISTS_PER_USER, "list_limit")
        insert_with_client_id(session, SavedList, id=body.id, owner_id=owner.id, name=body.name)
    return get_list(session, owner, body.id)


def serialize_list(session: Session, saved_list: SavedList) -> ListDetail:
    return ListDetail(
        **ListSummary.model_validate(saved_list).model_dump(),
        items=load_items(session, saved_list.id),
    )
