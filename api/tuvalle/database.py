"""The SQLAlchemy engine and the declarative base of every model."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime, Double, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase

POOL_SIZE = 10
CONNECT_TIMEOUT_S = 5
PLANNER_OPTIONS = (
    # JIT compilation takes longer than the PostGIS queries that trigger it.
    "-c jit=off "
    # The map's tables fit in memory, where the default cost passes over faster index-only scans.
    "-c random_page_cost=1.1"
)


class Base(DeclarativeBase):
    metadata = MetaData()
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        # Enumerations are stored as their text values, so that `psql` shows what the API shows.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    """Return an engine for a `postgresql://` address."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "options": PLANNER_OPTIONS},
    )
