import pytest

from tests.importers.support import (
    build_place,
    build_places,
    build_route,
    list_visible,
    run_sql,
    write_records,
)
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.records import ProviderRecord, SkippedRecord, SourceNotice
from tuvalle.importers.service import RecordCounts, import_records, synchronize_table
from tuvalle.importers.staging import PLACES, stage_records
from tuvalle.importers.transaction import begin_import
from tuvalle.places.enums import Source

# `xmin` changes whenever PostgreSQL writes the row, even with equal values.
ROW_VERSIONS = "SELECT xmin::text FROM places UNION ALL SELECT xmin::text FROM routes"


def test_counts_added_changed_unchanged_and_retired(engine):
    write_records(engine, [build_place("same"), build_place("edited"), build_place("gone")])

    summary = write_records(
        engine, [build_place("same"), build_place("edited", firewood=True), build_place("new")]
    )

    assert summary.places == RecordCounts(added=1, changed=1, unchanged=1, retired=1)


def test_rerun_writes_no_row(engine):
    records = [build_place(), build_route(line=[(27.7, 62.9, 80), (27.72, 62.9, 95)])]
    write_records(engine, records)
    row_versions = run_sql(engine, ROW_VERSIONS)

    write_records(engine, records)

    assert run_sql(engine, ROW_VERSIONS) == row_versions


def test_rerun_keeps_the_dataset(engine, client):
    write_records(engine, [build_place(), build_route()])
    dataset = client.get("/dataset").json()

    write_records(engine, [build_place(), build_route()])

    assert "version" in dataset
    assert client.get("/dataset").json() == dataset


def test_rerun_on_a_later_day_advances_the_import_date(engine):
    write_records(engine, [build_place()])
    run_sql(engine, "UPDATE providers SET imported_at = '2020-01-01'")

    write_records(engine, [build_place()])

    assert run_sql(engine, "SELECT imported_at > '2020-01-02' FROM providers") == [(True,)]


def test_rerun_without_a_credit_keeps_the_stored_one(engine):
    import_records(engine, ProviderRecord("town", Source.OWNER, "Town, CC0"), [build_place()])

    write_records(engine, [build_place()])

    assert run_sql(engine, "SELECT credit FROM providers") == [("Town, CC0",)]


def test_returning_place_has_its_old_id(engine):
    write_records(engine, build_places(3))
    ids = list_visible(engine, column="id")
    write_records(engine, build_places(2))

    write_records(engine, build_places(3))

    assert list_visible(engine, column="id") == ids


def test_retired_place_is_off_the_map_but_readable(engine, client):
    write_records(engine, build_places(3))
    retired_id = list_visible(engine, column="id")[2]

    write_records(engine, build_places(2))

    assert client.get("/places").json()["totalCount"] == 2
    assert client.get(f"/places/{retired_id}").json()["isVisible"] is False


def test_leaves_another_providers_record_with_the_same_id(engine):
    write_records(engine, [build_place("1", name="Kunnan laavu")], "town")

    write_records(engine, [build_place("1", north_m=5000, name="Seuran laavu")], "club")

    assert list_visible(engine, column="name") == ["Kunnan laavu", "Seuran laavu"]


def test_keeps_an_unreadable_record_and_its_parts(engine):
    write_records(engine, [build_route("1"), build_route("2"), build_route("2/a")])

    write_records(engine, [build_route("1"), SkippedRecord("row 2", "invalid", "2")])

    assert list_visible(engine, "routes") == ["1", "2", "2/a"]


def test_incomplete_source_retires_nothing(engine):
    write_records(engine, build_places(3))

    write_records(engine, [*build_places(1), SourceNotice("partial", prevents_retirement=True)])

    assert list_visible(engine) == ["0", "1", "2"]


def test_failure_in_the_source_changes_nothing(engine):
    def read_failing_source():
        yield build_place("new")
        raise ImportFailedError("page 2 failed")

    write_records(engine, [build_place("old")])

    with pytest.raises(ImportFailedError, match="page 2 failed"):
        write_records(engine, read_failing_source())

    assert list_visible(engine) == ["old"]


def test_map_is_unchanged_and_readable_until_the_commit(engine, client):
    write_records(engine, [build_place()])

    with begin_import(engine, ProviderRecord("town", Source.OWNER), is_dry_run=False) as connection:
        staged = stage_records(connection, [build_place(name="Uusi nimi")])
        synchronize_table(connection, PLACES, "town", staged, allow_mass_retirement=False)

        assert client.get("/places").json()["items"][0]["name"] == "Niittylahden laavu"

    assert client.get("/places").json()["items"][0]["name"] == "Uusi nimi"


def test_refused_routes_roll_back_the_places(engine):
    write_records(engine, [build_place(), *(build_route(str(index)) for index in range(10))])

    with pytest.raises(ImportFailedError, match="lost 10 of its 10 routes"):
        write_records(engine, [build_place(name="Uusi nimi")])

    assert list_visible(engine, column="name") == ["Niittylahden laavu"]


def test_refuses_a_source_that_lost_a_large_share(engine):
    write_records(engine, build_places(40))

    with pytest.raises(ImportFailedError, match="lost 9 of its 40 places"):
        write_records(engine, build_places(31))


def test_refuses_a_source_that_lost_a_category(engine):
    saunas = [build_place(f"sauna{index}", category="sauna") for index in range(21)]
    write_records(engine, [*build_places(200), *saunas])

    with pytest.raises(ImportFailedError, match="lost 21 of its 21 sauna places"):
        write_records(engine, build_places(200))


def test_accepts_a_large_loss_when_allowed(engine):
    write_records(engine, build_places(40))

    summary = write_records(engine, build_places(1), allow_mass_retirement=True)

    assert summary.places.retired == 39


def test_refuses_a_source_without_a_valid_record(engine):
    with pytest.raises(ImportFailedError, match="row 2: no name"):
        write_records(engine, [SkippedRecord("row 2", "no name")])


def test_dry_run_counts_and_stores_nothing(engine):
    summary = write_records(engine, build_places(2), is_dry_run=True)

    assert summary.places.added == 2
    assert run_sql(engine, "SELECT name FROM providers UNION SELECT name FROM places") == []


def test_refuses_a_database_with_sample_data(engine):
    sample_provider = ProviderRecord("sample", Source.REGISTRY, is_sample=True)
    import_records(engine, sample_provider, [build_place()])

    with pytest.raises(ImportFailedError, match=r"holds sample data.*createdb"):
        write_records(engine, [build_place()])


def test_refuses_sample_data_in_a_real_database(engine):
    write_records(engine, [build_place()])

    with pytest.raises(ImportFailedError, match="holds real data"):
        import_records(engine, ProviderRecord("s", Source.REGISTRY, is_sample=True), [])


def test_refuses_the_maintainers_provider_name(engine):
    with pytest.raises(ImportFailedError, match="reserved"):
        write_records(engine, [build_place()], "maintainer")


def test_stores_copy_control_characters_as_text(engine):
    write_records(engine, [build_place(name="a\tb\\N\n\\.\n'); --")])

    assert list_visible(engine, column="name") == ["a\tb\\N\n\\.\n'); --"]
