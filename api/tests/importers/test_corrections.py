from tests.importers.support import (
    build_place,
    build_route,
    list_visible,
    run_sql,
    write_records,
)


def test_correction_survives_while_other_fields_follow_the_source(engine):
    write_records(engine, [build_place(firewood=True)])
    run_sql(engine, "UPDATE places SET firewood = false")

    write_records(engine, [build_place(firewood=True, name="Uusi laavu")])

    assert run_sql(engine, "SELECT name, firewood FROM places") == [("Uusi laavu", False)]


def test_correction_to_not_known_survives(engine):
    write_records(engine, [build_place(firewood=True)])
    run_sql(engine, "UPDATE places SET firewood = NULL")

    write_records(engine, [build_place(firewood=True)])

    assert list_visible(engine, column="firewood") == [None]


def test_corrected_place_counts_as_unchanged(engine):
    write_records(engine, [build_place()])
    run_sql(engine, "UPDATE places SET name = 'Korjattu'")

    assert write_records(engine, [build_place()]).places.changed == 0


def test_corrected_latitude_keeps_its_longitude(engine):
    write_records(engine, [build_place(lat=62.9, lon=27.7)])
    run_sql(engine, "UPDATE places SET lat = 63")

    write_records(engine, [build_place(lat=61, lon=25)])

    assert run_sql(engine, "SELECT lat, lon FROM places") == [(63, 27.7)]


def test_change_by_an_import_is_no_correction(engine):
    write_records(engine, [build_place(name="Eka")])

    write_records(engine, [build_place(name="Toka")])

    assert list_visible(engine, column="corrected_columns") == [[]]


def test_correction_advances_the_update_time(engine):
    write_records(engine, [build_place()])
    [imported_at] = list_visible(engine, column="updated_at")

    run_sql(engine, "UPDATE places SET free = true")

    assert list_visible(engine, column="updated_at")[0] > imported_at


def test_hidden_place_stays_hidden_when_its_source_changes(engine):
    write_records(engine, [build_place()])
    run_sql(engine, "UPDATE places SET hidden = true")

    write_records(engine, [build_place(name="Uusi laavu")])

    assert list_visible(engine) == []


def test_corrected_route_line_is_measured_and_survives(engine):
    route = build_route(line=[(27.7, 62.9, 80), (27.72, 62.9, 95)])
    write_records(engine, [route])
    run_sql(engine, "UPDATE routes SET geometry = 'SRID=4326;MULTILINESTRING((25 61, 25 61.01))'")

    write_records(engine, [route])

    assert run_sql(engine, "SELECT lat, length_m, ascent_m FROM routes") == [(61, 1114, None)]
