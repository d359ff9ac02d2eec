from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.accounts.models import User
from tuvalle.database import Base
from tuvalle.places.models import Place
from tuvalle.routes.models import Route


class SavedList(Base):
    __tablename__ = "lists"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ListItem(Base):
    """Exactly one of `place_id` and `route_id` is set."""

    __tablename__ = "list_items"

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    list_id: Mapped[UUID] = mapped_column(ForeignKey(SavedList.id, ondelete="CASCADE"))
    place_id: Mapped[int | None] = mapped_column(ForeignKey(Place.id, ondelete="CASCADE"))
    route_id: Mapped[int | None] = mapped_column(ForeignKey(Route.id, ondelete="CASCADE"))
    added_at: Mapped[datetime]
