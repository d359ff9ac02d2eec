from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Double, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.accounts.models import User
from tuvalle.database import Base


class DownloadStatus(StrEnum):
    QUEUED = "queued"
    DOWNLOADING = "downloading"
    READY = "ready"
    FAILED = "failed"


class OfflineArea(Base):
    """An area of an account. Its download columns hold what a phone reported last."""

    __tablename__ = "offline_areas"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    # West, south, east and north.
    bbox: Mapped[list[float]] = mapped_column(ARRAY(Double))
    min_zoom: Mapped[int]
    max_zoom: Mapped[int]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[DownloadStatus] = mapped_column(server_default=DownloadStatus.QUEUED)
    progress: Mapped[float] = mapped_column(server_default="0")
    dataset_version: Mapped[str | None]
    downloaded_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
