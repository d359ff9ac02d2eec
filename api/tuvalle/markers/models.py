import uuid

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from tuvalle.database import Base


class DatasetVersion(Base):
    """One row. Triggers replace `version` when a transaction changes a place or a route."""

    __tablename__ = "dataset"
    __table_args__ = ({"info": {"is_seeded": True}},)

    version: Mapped[uuid.UUID] = mapped_column(
        primary_key=True, server_default=func.gen_random_uuid()
    )


class PendingDatasetChange(Base):
    """Written and deleted by triggers. A row never outlives its transaction."""

    __tablename__ = "pending_dataset_changes"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
