from sqlalchemy.orm import Mapped, relationship

from tuvalle.accounts.content import PlaceContent
from tuvalle.accounts.models import User


class Photo(PlaceContent):
    __tablename__ = "photos"

    storage_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]

    author: Mapped[User] = relationship(lazy="raise")
