from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.database import Base
from tuvalle.search.enums import LocationKind

MAX_NAME_LENGTH = 100


class Location(Base):
    """A named point of the gazetteer. Bundled rows have negative ids, imported rows positive."""

    __tablename__ = "locations"
    __table_args__ = {"info": {"is_seeded": True}}  # noqa: RUF012

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    kind: Mapped[LocationKind]
    name: Mapped[str]
    swedish_name: Mapped[str | None]
    municipality_name: Mapped[str | None]
    region_code: Mapped[int | None]
    lat: Mapped[float]
    lon: Mapped[float]
    # The lowest rank wins among locations that share a name.
    rank: Mapped[int]

    def contains(self, other: "Location") -> bool:
        if self.kind is LocationKind.REGION:
            return other.region_code == self.region_code
        return self.kind is LocationKind.MUNICIPALITY and other.municipality_name == self.name


class LocationSpelling(Base):
    """One folded name of a location."""

    __tablename__ = "location_spellings"
    __table_args__ = {"info": {"is_seeded": True}}  # noqa: RUF012

    spelling: Mapped[str] = mapped_column(primary_key=True)
    location_id: Mapped[int] = mapped_column(primary_key=True)
    # The prefix that all inflected forms of `spelling` share.
    stem: Mapped[str]
