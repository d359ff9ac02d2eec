"""Temporary databases on the server at DATABASE_URL. The database it names is never changed."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

from dev.sample_data.loader import DEFAULT_PLACE_COUNT, DEFAULT_ROUTE_COUNT, load_sample_data
from tuvalle.database import create_database_engine
from tuvalle.migrations.runner import migrate_database

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://tuvalle:tuvalle@127.0.0.1/tuvalle")


@contextmanager
def create_empty_database() -> Iterator[str]:
    name = f"tuvalle_test_{uuid.uuid4().hex}"
    with psycopg.connect(SERVER_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
    try:
        yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        with psycopg.connect(SERVER_URL, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with create_empty_database() as database_url:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        engine.dispose()
        yield database_url


@contextmanager
def create_sample_database(
    place_count: int = DEFAULT_PLACE_COUNT, route_count: int = DEFAULT_ROUTE_COUNT
) -> Iterator[str]:
    with create_migrated_database() as database_url:
        engine = create_database_engine(database_url)
        load_sample_data(engine, place_count, route_count)
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            connection.exec_driver_sql("VACUUM ANALYZE")
        engine.dispose()
        yield database_url
