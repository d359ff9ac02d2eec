import subprocess

import psycopg
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy.orm import Session

from dev.databases import create_empty_database
from tests.importers.support import list_visible
from tests.support.records import insert_place, insert_route
from tuvalle.database import Base, create_database_engine
from tuvalle.migrations.runner import is_migrated, migrate_database

POSTGIS_TABLES = {"spatial_ref_sys"}


def is_table_or_column(_object, name, kind, _is_reflected, _counterpart):
    """Indexes, constraints and triggers are declared only in the migrations."""
    return kind in ("table", "column") and name not in POSTGIS_TABLES


def test_models_have_the_tables_columns_and_types_of_the_migrations(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(
            connection, opts={"include_object": is_table_or_column}
        )

        assert compare_metadata(context, Base.metadata) == []


def test_migrating_again_is_harmless(engine):
    migrate_database(engine)

    assert is_migrated(engine)


def test_database_at_revision_0010_keeps_its_places():
    with create_empty_database() as database_url:
        engine = create_database_engine(database_url)
        migrate_database(engine, "0010")
        with Session(engine) as session:
            insert_place(session, name="Pilpan laavu")

        migrate_database(engine)

        assert list_visible(engine, column="name") == ["Pilpan laavu"]
        engine.dispose()


def test_backup_restores_without_errors(session, database_url):
    insert_place(session, name="Pilpan laavu")
    insert_route(session)
    dump = subprocess.check_output(["pg_dump", "--format=custom", database_url])

    with create_empty_database() as restored_url:
        subprocess.run(["pg_restore", "--no-owner", "-d", restored_url], input=dump, check=True)
        with psycopg.connect(restored_url) as connection:
            assert connection.execute("SELECT name FROM places").fetchall() == [("Pilpan laavu",)]
