"""How a database from before `branch_count` gets its branches."""

import pytest
from alembic import command
from alembic.config import Config

from dev.databases import create_empty_database
from tests.importers.support import build_route, run_sql, write_records
from tests.routes.plane import to_coordinates
from tuvalle.database import create_database_engine
from tuvalle.migrations.runner import MIGRATIONS_DIRECTORY, migrate_database

PARTS = [to_coordinates([(0, 0), (5000, 0)]), to_coordinates([(2000, 0), (2000, 300)])]
CORRECT_GEOMETRY = """
    UPDATE routes SET geometry = 'SRID=4326;MULTILINESTRING((25 65, 25 66))'
    WHERE source_id = 'corrected'
"""


def import_routes(engine, *source_ids):
    write_records(engine, [build_route(source_id, parts=PARTS) for source_id in source_ids])


def get_shape(engine, source_id):
    statement = f"SELECT topology, branch_count FROM routes WHERE source_id = '{source_id}'"
    return run_sql(engine, statement)[0]


@pytest.fixture(scope="module")
def reimported_engine():
    """Two networks stored at revision 0010, one of them corrected, then migrated and imported."""
    with create_empty_database() as url:
        engine = create_database_engine(url)
        config = Config()
        config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
        with engine.begin() as connection:
            config.attributes["connection"] = connection
            command.upgrade(config, "0010")
        run_sql(
            engine,
            """
            INSERT INTO providers (name, source) VALUES ('town', 'municipality');
            INSERT INTO routes
                (provider_name, source_id, name, type, geometry, topology, lat, lon, length_m)
            SELECT 'town', source_id, 'Orinoron kierros', 'hiking',
                'SRID=4326;MULTILINESTRING((27.7 62.9, 27.8 62.9), (27.74 62.9, 27.74 62.903))',
                'network', 62.9, 27.7, 5300
            FROM unnest('{imported,corrected}'::text[]) AS source_id
            """,
        )
        run_sql(engine, CORRECT_GEOMETRY)
        migrate_database(engine)
        import_routes(engine, "imported", "corrected")
        yield engine
        engine.dispose()


def test_the_next_import_separates_the_branches_of_a_stored_network(reimported_engine):
    assert get_shape(reimported_engine, "imported") == ("line", 1)


def test_a_line_corrected_before_the_migration_gets_no_branches(reimported_engine):
    assert get_shape(reimported_engine, "corrected") == ("line", 0)


def test_correcting_the_line_removes_its_branches_for_good(engine):
    import_routes(engine, "corrected")
    run_sql(engine, CORRECT_GEOMETRY)

    import_routes(engine, "corrected")

    assert get_shape(engine, "corrected") == ("line", 0)
