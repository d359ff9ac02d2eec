import pytest
from sqlalchemy import event, text

from tests.routes.plane import to_columns, to_coordinates
from tests.support.records import insert_place, insert_route
from tuvalle.routes.service import serialize_route_details

STRAIGHT = [(0, 0), (5000, 0)]
SPUR = [(2000, 0), (2000, 400)]


def insert_plane_route(session, *parts):
    return insert_route(session, parts=[to_coordinates(part) for part in parts])


def get_distances(client, route):
    places = client.get(f"/routes/{route.id}").json()["places"]
    return [place["distanceAlongM"] for place in places]


def test_detail_has_metrics_profile_and_source(client, session):
    route = insert_plane_route(session, [(0, 0, 100), (1000, 0, 130), (2000, 0, 110)])

    detail = client.get(f"/routes/{route.id}").json()

    assert (detail["lengthM"], detail["ascentM"], detail["descentM"]) == (2000, 30, 20)
    assert detail["elevationProfile"][-1] == [2000, 110]
    assert detail["credit"] == "Test registry"


def test_an_unknown_route_is_not_found(client):
    assert client.get("/routes/999999").status_code == 404


def test_places_are_listed_in_order_of_distance_along_the_route(client, session):
    route = insert_plane_route(session, STRAIGHT)
    for x, category in [(4000, "sauna"), (0, "parking"), (2500, "campfire"), (1200, "kota")]:
        insert_place(session, category=category, **to_columns(x, 50))

    assert get_distances(client, route) == [0, 1200, 2500, 4000]


@pytest.mark.parametrize(("offset_m", "expected"), [(199, [2500]), (201, [])])
def test_the_corridor_is_200_metres_wide(client, session, offset_m, expected):
    route = insert_plane_route(session, STRAIGHT)
    insert_place(session, **to_columns(2500, offset_m))

    assert get_distances(client, route) == expected


@pytest.mark.parametrize("columns", [{"category": "disc_golf"}, {"hidden": True}])
def test_other_categories_and_hidden_places_are_left_out(client, session, columns):
    route = insert_plane_route(session, STRAIGHT)
    insert_place(session, **to_columns(2500, 0), **columns)

    assert get_distances(client, route) == []


def test_a_place_in_a_gap_is_left_out_and_the_gap_adds_no_distance(client, session):
    route = insert_plane_route(session, [(0, 0), (2000, 0)], [(3000, 0), (4000, 0)])
    insert_place(session, **to_columns(2500, 0))
    insert_place(session, **to_columns(3400, 0))

    assert get_distances(client, route) == [2400]


def test_the_car_park_of_a_loop_is_at_its_start(client, session):
    route = insert_plane_route(session, [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 10)])
    insert_place(session, category="parking", **to_columns(-20, 15))

    assert get_distances(client, route) == [0]


def test_a_branch_is_served_as_the_last_line(client, session):
    route = insert_plane_route(session, STRAIGHT, SPUR)

    detail = client.get(f"/routes/{route.id}").json()

    assert (detail["lengthM"], detail["branchCount"]) == (5000, 1)
    assert len(detail["geometry"]["coordinates"]) == 2


def test_a_route_without_branches_has_no_branch_count(client, session):
    route = insert_plane_route(session, STRAIGHT)

    assert "branchCount" not in client.get(f"/routes/{route.id}").json()


def test_a_shelter_at_the_end_of_a_spur_is_listed_at_the_junction(client, session):
    route = insert_plane_route(session, STRAIGHT, SPUR)
    insert_place(session, **to_columns(2000, 450))

    [place] = client.get(f"/routes/{route.id}").json()["places"]

    assert (place["distanceAlongM"], place["distanceFromRouteM"]) == (2000, 450)


def test_a_place_corrected_in_the_database_moves_at_once(client, session):
    route = insert_plane_route(session, STRAIGHT)
    insert_place(session, **to_columns(1000, 0))
    assert get_distances(client, route) == [1000]

    session.execute(text("UPDATE places SET lat = :lat, lon = :lon"), to_columns(3000, 0))
    session.commit()

    assert get_distances(client, route) == [3000]


def test_many_routes_take_as_many_queries_as_one(session):
    routes = [insert_plane_route(session, STRAIGHT) for _ in range(5)]
    insert_place(session, **to_columns(1000, 0))
    for route in routes:
        session.refresh(route, ["provider", "is_visible"])
    statements = []
    event.listen(session, "do_orm_execute", statements.append)

    serialize_route_details(session, routes[:1])
    single_count = len(statements)
    details = serialize_route_details(session, routes)

    assert len(statements) == 2 * single_count
    assert [len(detail.places) for detail in details] == [1] * 5
