from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.accounts.content import PlaceContent


class Review(PlaceContent):
    __tablename__ = "reviews"

    stars: Mapped[int]
    text: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
