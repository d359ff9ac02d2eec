import shapely

from tests.offline_areas.areas import post_area
from tests.support.records import insert_place, insert_route

# Both ends are outside the area.
CROSSING_LINE = ((27.4, 62.9, 100), (28.0, 62.9, 150))


def fetch_content(client, account):
    area_id = post_area(client, account).json()["id"]
    return client.get(f"/offline-areas/{area_id}/content", headers=account.headers)


def fetch_preview(client, account, bbox="27.5,62.8,27.9,63.0"):
    return client.get("/offline-areas/preview", params={"bbox": bbox}, headers=account.headers)


def test_content_has_the_details_of_visible_places_inside_the_area(client, session, account):
    place = insert_place(session, keys_info="At the visitor centre")
    insert_place(session, hidden=True)
    insert_place(session, lat=64.0)

    places = fetch_content(client, account).json()["places"]

    assert places == [client.get(f"/places/{place.id}").json()]


def test_content_has_a_crossing_route_whole(client, session, account):
    route = insert_route(session, [CROSSING_LINE])

    routes = fetch_content(client, account).json()["routes"]

    assert routes == [client.get(f"/routes/{route.id}").json()]


def test_content_omits_a_route_that_passes_around_the_area(client, session, account):
    insert_route(session, [((27.4, 62.9), (27.4, 63.1), (27.8, 63.1))])

    assert fetch_content(client, account).json()["routes"] == []


def test_content_has_places_along_a_route_outside_the_area(client, session, account):
    insert_route(session, [CROSSING_LINE])
    insert_place(session, name="Reunan laavu", lat=62.9, lon=27.999)

    places = fetch_content(client, account).json()["places"]

    assert [place["name"] for place in places] == ["Reunan laavu"]


def test_content_has_the_whole_outline_of_a_park(client, session, account):
    outline = shapely.MultiPolygon([shapely.box(27.7, 62.9, 28.5, 63.5)])
    insert_place(session, category="national_park", lat=63.3, outline=outline)

    [park] = fetch_content(client, account).json()["parks"]

    assert shapely.Polygon(park["coordinates"][0][0]).bounds == (27.7, 62.9, 28.5, 63.5)


def test_content_names_its_dataset_version(client, account):
    content = fetch_content(client, account).json()

    assert content["datasetVersion"] == client.get("/dataset").json()["version"]


def test_content_is_compressed(client, session, account):
    insert_place(session, description="Laavu järven rannalla. " * 50)

    assert fetch_content(client, account).headers["content-encoding"] == "gzip"


def test_preview_counts_routes_and_places_other_than_parking(client, session, account):
    insert_place(session)
    insert_place(session, category="parking")
    insert_route(session, [CROSSING_LINE])

    preview = fetch_preview(client, account).json()

    assert preview == {"placeCount": 1, "routeCount": 1, "suggestedName": None}


def test_preview_suggests_the_most_common_municipality(client, session, account):
    for municipality_name in ("Kuopio", "Siilinjärvi", "Siilinjärvi", None, None, None):
        insert_place(session, municipality_name=municipality_name)

    assert fetch_preview(client, account).json()["suggestedName"] == "Siilinjärvi"


def test_preview_suggests_a_park_that_reaches_into_the_area(client, session, account):
    insert_place(session, municipality_name="Kuopio")
    outline = shapely.MultiPolygon([shapely.box(27.7, 62.9, 28.5, 63.5)])
    insert_place(session, name="Puisto", category="national_park", lat=63.3, outline=outline)

    assert fetch_preview(client, account).json()["suggestedName"] == "Puisto"


def test_preview_refuses_an_area_over_the_limit(client, account):
    assert fetch_preview(client, account, "21,60,31,70").json()["code"] == "area_too_large"
