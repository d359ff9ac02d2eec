import pytest

from tests.support.records import insert_place, insert_route
from tuvalle.places.enums import MAP_CATEGORIES, Category


def get_names(client, query, path="/places"):
    response = client.get(f"{path}?{query}")
    assert response.status_code == 200, response.text
    return [item["name"] for item in response.json()["items"]]


def test_bbox_excludes_places_outside_it(client, session):
    insert_place(session, name="Inside", lat=62.5, lon=27.5)
    insert_place(session, name="Outside", lat=63.5, lon=27.5)

    assert get_names(client, "bbox=27,62,28,63") == ["Inside"]


def test_near_lists_places_within_the_radius_nearest_first(client, session):
    insert_place(session, name="9 km", lat=62.08, lon=27)
    insert_place(session, name="11 km", lat=62.1, lon=27)
    insert_place(session, name="1 km", lat=62.01, lon=27)

    assert get_names(client, "near=62,27&radiusKm=10") == ["1 km", "9 km"]


def test_origin_sets_the_order(client, session):
    insert_place(session, name="Centre", lat=62.5, lon=27.5)
    insert_place(session, name="Corner", lat=62.1, lon=27.1)

    assert get_names(client, "bbox=27,62,28,63&origin=62,27") == ["Corner", "Centre"]


def test_repeated_categories_match_any_of_them(client, session):
    for category in ("lean_to", "kota", "sauna"):
        insert_place(session, name=category, category=category)

    assert get_names(client, "category=kota&category=sauna") == ["kota", "sauna"]


@pytest.mark.parametrize(
    ("categories", "expected_names"), [(MAP_CATEGORIES, ["kota"]), (Category, ["kota", "parking"])]
)
def test_parking_is_listed_only_when_named(client, session, categories, expected_names):
    for category in ("kota", "parking"):
        insert_place(session, name=category, category=category)

    query = "&".join(f"category={category}" for category in categories)

    assert get_names(client, query) == expected_names


def test_parking_is_left_out_by_default(client, session):
    insert_place(session, category="parking")

    assert get_names(client, "") == []


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("dogsAllowed=true", ["Yes"]),
        ("dogsAllowed=false", ["No"]),
        ("dogsAllowed=true&includeUnknown=true", ["Yes", "Not known"]),
    ],
)
def test_attribute_has_three_states(client, session, query, expected_names):
    for name, value in {"Yes": True, "No": False, "Not known": None}.items():
        insert_place(session, name=name, dogs_allowed=value)

    assert get_names(client, query) == expected_names


def test_routes_do_not_match_an_attribute_that_they_lack(client, session):
    insert_route(session)

    assert get_names(client, "firewood=true", "/routes") == []


def test_hidden_place_is_not_listed(client, session):
    insert_place(session, hidden=True)

    assert get_names(client, "") == []


def test_pages_hold_each_place_at_one_coordinate_once(client, session):
    for index in range(5):
        insert_place(session, name=str(index))

    first_page = client.get("/places?near=62.9,27.7&limit=3").json()
    second_page = client.get(f"/places?near=62.9,27.7&limit=3&cursor={first_page['nextCursor']}")

    items = first_page["items"] + second_page.json()["items"]
    assert [item["name"] for item in items] == ["0", "1", "2", "3", "4"]
    assert second_page.json()["nextCursor"] is None


@pytest.mark.parametrize(
    "query",
    [
        "bbox=1,2,3",
        "bbox=28,62,27,63",
        "bbox=nan,62,28,63",
        "bbox=27,62,28,91",
        "near=inf,27",
        "radiusKm=nan",
        "category=castle",
        "q=a%00b",
        "limit=201",
        "cursor=abc",
        "firewood=maybe",
    ],
)
def test_invalid_parameter_is_named(client, query):
    response = client.get(f"/places?{query}")

    assert response.status_code == 422
    assert response.json()["message"].startswith(query.split("=")[0])
