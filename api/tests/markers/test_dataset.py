import pytest
from sqlalchemy import text

from tests.support.records import insert_place, insert_route


def get_version(client):
    return client.get("/dataset").json()["version"]


def run_statement(engine, statement):
    with engine.begin() as connection:
        connection.execute(text(statement))


@pytest.fixture
def records(session):
    return insert_place(session), insert_route(session)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE places SET keys_info = 'At the kiosk'",
        "UPDATE routes SET lit = true",
        "DELETE FROM places",
        "DELETE FROM routes",
        "TRUNCATE places CASCADE",
        "INSERT INTO places (provider_name, source_id, name, category, lat, lon)"
        " VALUES ('test', 'new', 'Laavu', 'lean_to', 61, 25)",
    ],
)
def test_version_changes_with_the_data(client, engine, records, statement):
    version = get_version(client)

    run_statement(engine, statement)

    assert get_version(client) != version


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE places SET name = 'Laavu' WHERE false",
        "UPDATE places SET name = name",
        "UPDATE routes SET geometry = geometry",
        "DELETE FROM routes WHERE false",
        "UPDATE providers SET imported_at = now()",
    ],
)
def test_version_stays_when_no_record_changes(client, engine, records, statement):
    version = get_version(client)

    run_statement(engine, statement)

    assert get_version(client) == version


def test_open_transaction_does_not_block_another_change(client, engine, records):
    version = get_version(client)

    with engine.connect() as importer:
        importer.execute(text("UPDATE routes SET lit = true"))
        run_statement(engine, "SET LOCAL lock_timeout = '5s'; UPDATE places SET lit = true")

        assert get_version(client) != version


def test_dataset_lists_provider_credits(client, engine, records):
    run_statement(engine, "UPDATE providers SET imported_at = '2026-09-07T12:00:00Z'")

    assert client.get("/dataset").json()["providers"] == [
        {
            "name": "test",
            "source": "registry",
            "credit": "Test registry",
            "importedAt": "2026-09-07T12:00:00Z",
        }
    ]


@pytest.mark.parametrize("is_sample", [True, False])
def test_dataset_says_whether_it_is_sample_data(client, engine, records, is_sample):
    run_statement(engine, f"UPDATE providers SET is_sample = {is_sample}")

    assert client.get("/dataset").json()["isSample"] is is_sample


def test_empty_database_has_no_tiles(client):
    assert client.get("/dataset").json()["tiles"] == []
