from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.accounts.models import User
from tuvalle.database import Base
from tuvalle.photos.models import Photo
from tuvalle.places.models import Place
from tuvalle.reviews.models import Review


class ReportType(StrEnum):
    WRONG_INFO = "wrong_info"
    MISSING_PLACE = "missing_place"
    CLOSED = "closed"
    INAPPROPRIATE = "inappropriate"


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"
    REJECTED = "rejected"


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[ReportType]
    text: Mapped[str]
    place_id: Mapped[int | None] = mapped_column(ForeignKey(Place.id))
    review_id: Mapped[UUID | None] = mapped_column(ForeignKey(Review.id, ondelete="SET NULL"))
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey(Photo.id, ondelete="SET NULL"))
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    status: Mapped[ReportStatus] = mapped_column(server_default="open")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
