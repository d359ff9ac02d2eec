import pytest
import shapely

from tests.support.records import insert_place, insert_route

KUOPIO_BBOX = "27.6,62.8,27.8,63"


def get_shapes(client, zoom=12):
    return client.get("/markers/shapes", params={"bbox": KUOPIO_BBOX, "zoom": zoom}).json()


def test_records_are_returned_by_id(client, session):
    place = insert_place(session, name="Pilpan laavu")
    route = insert_route(session, name="Puijon kierros")
    insert_place(session, name="Not requested")

    body = client.get("/markers/records", params={"placeId": place.id, "routeId": route.id}).json()

    assert [item["name"] for item in body["places"]] == ["Pilpan laavu"]
    assert [item["name"] for item in body["routes"]] == ["Puijon kierros"]


def test_hidden_and_unknown_records_are_left_out(client, session):
    place = insert_place(session, hidden=True)

    response = client.get("/markers/records", params={"placeId": [place.id, place.id + 1]})

    assert response.json() == {"places": [], "routes": []}


def test_duplicate_of_a_hidden_place_is_left_out(client, session):
    duplicate = insert_place(session, merged_into_id=insert_place(session, hidden=True).id)

    assert client.get("/markers/records", params={"placeId": duplicate.id}).json()["places"] == []


def test_route_line_is_clipped_to_the_bbox(client, session):
    insert_route(session, parts=[[(27.7, 62.9), (27.7, 64)]])

    (route,) = get_shapes(client)["routes"]

    assert route["coordinates"] == [[[27.7, 62.9], [27.7, 63]]]


def test_route_line_is_simplified_for_the_zoom(client, session):
    insert_route(session, parts=[[(27.7, 62.9), (27.7001, 62.91), (27.7, 62.92)]])

    point_counts = [
        len(get_shapes(client, zoom)["routes"][0]["coordinates"][0]) for zoom in (10, 14)
    ]

    assert point_counts == [2, 3]


def test_route_that_only_passes_around_the_bbox_is_left_out(client, session):
    insert_route(session, parts=[[(27.5, 62.7), (27.5, 63.1), (27.9, 63.1)]])

    assert get_shapes(client)["routes"] == []


def test_routes_start_at_zoom_10(client, session):
    insert_route(session)

    assert [len(get_shapes(client, zoom)["routes"]) for zoom in (9, 10)] == [0, 1]


def test_hidden_route_has_no_line(client, session):
    insert_route(session, hidden=True)

    assert get_shapes(client)["routes"] == []


def test_park_outline_is_clipped_to_the_bbox(client, session):
    outline = shapely.MultiPolygon([shapely.box(27.7, 62.9, 29, 64)])
    insert_place(session, category="national_park", outline=outline)

    (park,) = get_shapes(client, zoom=8)["parks"]

    assert shapely.Polygon(park["coordinates"][0][0]).bounds == (27.7, 62.9, 27.8, 63)


@pytest.mark.parametrize(
    ("path", "parameter"),
    [
        ("/markers/shapes?zoom=10", "bbox"),
        ("/markers/shapes?zoom=10&bbox=28,62,27,63", "bbox"),
        ("/markers/shapes?zoom=10&bbox=nan,62,27,63", "bbox"),
        ("/markers/shapes?zoom=10&bbox=%00", "bbox"),
        ("/markers/shapes?zoom=14&bbox=19,59,32,70", "bbox"),
        ("/markers/shapes?zoom=99&bbox=27,62,28,63", "zoom"),
        ("/markers/records?placeId=abc", "placeId"),
        ("/markers/records?routeId=99999999999", "routeId"),
        pytest.param("/markers/records?" + "placeId=1&" * 201, "placeId", id="201 ids"),
    ],
)
def test_bad_input_names_the_parameter(client, path, parameter):
    response = client.get(path)

    assert response.status_code == 422
    assert response.json()["message"].startswith(parameter)
