"""What lists, reviews and photos have in common."""

from datetime import datetime
from enum import StrEnum
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import CompoundSelect, ForeignKey, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from tuvalle.accounts.models import User
from tuvalle.database import Base
from tuvalle.errors import ApiError
from tuvalle.places.models import Place
from tuvalle.routes.models import Route


class ContentStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class PlaceContent(Base):
    """The columns that reviews and photos share. The client generates `id`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    place_id: Mapped[int] = mapped_column(ForeignKey(Place.id))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    status: Mapped[ContentStatus] = mapped_column(server_default="visible")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


def select_merged_ids(model: type[Place | Route], record_id: int) -> CompoundSelect[int]:
    """Select `record_id` and the ids of the duplicates that were merged into it."""
    duplicates = select(model.id).where(model.merged_into_id == record_id)
    return select(literal(record_id)).union_all(duplicates)


def insert_with_client_id(session: Session, model: type[Base], **columns: object) -> None:
    """Insert a row, or raise a 409 when another row has its client-generated id."""
    statement = insert(model).values(columns).on_conflict_do_nothing().returning(literal(1))
    if session.scalar(statement) is None:
        raise ApiError(HTTPStatus.CONFLICT, "id_in_use", f"id {columns['id']} is already in use")


def require_below_limit(count: int | None, max_count: int, code: str) -> None:
    if (count or 0) >= max_count:
        raise ApiError(HTTPStatus.CONFLICT, code, f"The limit of {max_count} has been reached")
