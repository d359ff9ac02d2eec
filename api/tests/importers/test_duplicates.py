import pytest

from tests.importers.support import (
    build_place,
    build_route,
    list_visible,
    run_sql,
    write_records,
)


def import_pair(engine, first, second):
    write_records(engine, [first], "registry")
    return write_records(engine, [second], "town")


@pytest.mark.parametrize(
    ("first_name", "second_name", "distance_m"),
    [
        ("Niittylahden laavu", "NIITTYLAHDEN LAAVU", 120),
        ("Kotavaaran laavu", "Kotavaara, laavu", 80),
        ("Niittylahden laavu", "Laavu", 30),
        ("Ängsvikens vindskydd", "Niittylahden laavu", 5),
    ],
)
def test_same_place_shows_once(engine, first_name, second_name, distance_m):
    summary = import_pair(
        engine, build_place("a", name=first_name), build_place("b", distance_m, name=second_name)
    )

    assert list_visible(engine) == ["a"]
    assert summary.places.duplicate == 1


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({}, {"name": "Niittylahden sauna", "category": "sauna", "north_m": 2}),
        ({}, {"name": "Niittylahden kota", "category": "kota", "north_m": 2}),
        ({"name": "Laavu"}, {"name": "Laavu", "north_m": 1000}),
        ({"name": "Laavu"}, {"name": "Laavu", "north_m": 90}),
        ({}, {"name": "Koivusaaren laavu", "north_m": 30}),
        ({"name": "Kellarilammen laavu 1"}, {"name": "Kellarilammen laavu 2", "north_m": 8}),
        ({"name": "Hirvilaavu"}, {"name": "Leijonalaavu", "north_m": 30}),
        ({"access_type": "open"}, {"access_type": "reservation", "north_m": 8}),
    ],
)
def test_different_places_stay_two(engine, first, second):
    import_pair(engine, build_place("a", **first), build_place("b", **second))

    assert list_visible(engine) == ["a", "b"]


def test_one_place_absorbs_only_the_nearer_of_a_providers_two(engine):
    write_records(engine, [build_place("a", name="Laavu")], "registry")

    write_records(engine, [build_place("far", 30), build_place("near", 3)], "town")

    assert list_visible(engine) == ["a", "far"]


def test_three_providers_point_at_one_record(engine):
    for provider in ("a", "b", "c"):
        write_records(engine, [build_place(provider)], provider)

    [shown_id] = list_visible(engine, column="id")
    links = run_sql(engine, "SELECT merged_into_id FROM places ORDER BY id")
    assert links == [(None,), (shown_id,), (shown_id,)]


def test_park_with_a_distant_marker_shows_once(engine):
    park = {"name": "Nuuksion kansallispuisto", "category": "national_park"}

    import_pair(engine, build_place("a", **park), build_place("b", 6000, **park))

    assert list_visible(engine) == ["a"]


@pytest.mark.parametrize(
    "fields", [{"temporarily_closed": True}, {"access_type": "reservation"}, {"firewood": False}]
)
def test_record_with_a_warning_or_details_is_the_one_shown(engine, fields):
    import_pair(engine, build_place("a"), build_place("b", **fields))

    assert list_visible(engine) == ["b"]


def test_corrected_record_stays_the_one_shown(engine):
    write_records(engine, [build_place("a")], "registry")
    run_sql(engine, "UPDATE places SET wheelchair = true")

    write_records(engine, [build_place("b", firewood=True)], "town")

    assert list_visible(engine) == ["a"]


def test_duplicate_of_a_hidden_place_stays_off_the_map(engine):
    write_records(engine, [build_place("a")], "registry")
    run_sql(engine, "UPDATE places SET hidden = true")

    write_records(engine, [build_place("b", firewood=True)], "town")

    assert list_visible(engine) == []


def test_duplicate_returns_when_the_shown_record_is_retired(engine):
    import_pair(engine, build_place("a"), build_place("b"))

    write_records(engine, [build_place("other", 9000)], "registry")

    assert list_visible(engine) == ["b", "other"]


def test_hand_merged_place_returns_when_its_target_is_retired(engine):
    write_records(engine, [build_place("kept"), build_place("merged")])
    [kept_id, _] = list_visible(engine, column="id")
    run_sql(engine, f"UPDATE places SET merged_into_id = {kept_id} WHERE source_id = 'merged'")

    write_records(engine, [build_place("merged")])

    assert list_visible(engine) == ["merged"]


def test_duplicate_follows_a_hand_merge_of_the_shown_record(engine):
    write_records(engine, [build_place("a"), build_place("kept", 900)], "registry")
    write_records(engine, [build_place("b")], "town")
    [_, kept_id] = list_visible(engine, column="id")
    run_sql(engine, f"UPDATE places SET merged_into_id = {kept_id} WHERE source_id = 'a'")

    write_records(engine, [build_place("b")], "town")

    assert run_sql(engine, "SELECT merged_into_id FROM places WHERE source_id = 'b'") == [
        (kept_id,)
    ]


def test_rerun_leaves_the_links_unwritten(engine):
    import_pair(engine, build_place("a"), build_place("b"))
    row_versions = run_sql(engine, "SELECT xmin::text FROM places ORDER BY id")

    import_pair(engine, build_place("a"), build_place("b"))

    assert run_sql(engine, "SELECT xmin::text FROM places ORDER BY id") == row_versions


def test_same_route_drawn_backwards_shows_once(engine):
    line = [(27.72, 62.9001), (27.71, 62.9), (27.7, 62.9001)]

    import_pair(engine, build_route("a"), build_route("b", line, name="Kierros"))

    assert list_visible(engine, "routes") == ["a"]


def test_route_with_elevations_is_the_one_shown(engine):
    import_pair(engine, build_route("a"), build_route("b", [(27.7, 62.9, 80), (27.72, 62.9, 95)]))

    assert list_visible(engine, "routes") == ["b"]


@pytest.mark.parametrize(
    "second",
    [
        {"type": "ski"},
        {"line": [(27.7, 62.9), (27.714, 62.9)]},
        {"line": [(27.7, 62.9), (27.71, 62.902), (27.72, 62.9)]},
    ],
    ids=["other type", "a part of it", "other way between the same ends"],
)
def test_different_routes_stay_two(engine, second):
    import_pair(engine, build_route("a"), build_route("b", **second))

    assert list_visible(engine, "routes") == ["a", "b"]


def test_hand_merged_place_follows_when_its_target_becomes_a_duplicate(engine):
    write_records(engine, [build_place("kept"), build_place("merged", 900)], "registry")
    [kept_id, _] = list_visible(engine, column="id")
    run_sql(engine, f"UPDATE places SET merged_into_id = {kept_id} WHERE source_id = 'merged'")

    write_records(engine, [build_place("detailed", firewood=True)], "town")

    [shown_id] = list_visible(engine, column="id")
    links = run_sql(engine, "SELECT merged_into_id FROM places ORDER BY id")
    assert links == [(shown_id,), (shown_id,), (None,)]
