from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.database import Base


class ShareState(StrEnum):
    ACTIVE = "active"
    STOPPED = "stopped"
    EXPIRED = "expired"


class LocationShare(Base):
    """Holds one position at most. Each upload overwrites it, and ending the share erases it."""

    __tablename__ = "location_shares"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    token: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str | None]
    state: Mapped[ShareState] = mapped_column(default=ShareState.ACTIVE)
    started_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    last_lat: Mapped[float | None]
    last_lon: Mapped[float | None]
    last_at: Mapped[datetime | None]
    accuracy_m: Mapped[float | None]
    battery_level: Mapped[float | None]
