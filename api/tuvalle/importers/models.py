import shapely
from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.database import Base
from tuvalle.geometry import FINLAND_SRID, Geometry
from tuvalle.places.models import Provider


class WaterArea(Base):
    """A piece of a lake or of the sea, in metres. Large polygons are subdivided for the index."""

    __tablename__ = "water_areas"

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    provider_name: Mapped[str] = mapped_column(ForeignKey(Provider.name))
    file_name: Mapped[str]
    geometry: Mapped[shapely.Polygon] = mapped_column(Geometry("Polygon", FINLAND_SRID))
