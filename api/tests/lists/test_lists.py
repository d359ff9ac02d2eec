from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from tests.support.accounts import sign_in
from tests.support.content import post_list
from tests.support.records import insert_place, insert_route
from tuvalle.lists import items, service


@pytest.fixture
def list_path(client, account):
    return f"/lists/{post_list(client, account).json()['id']}"


@pytest.fixture
def send(client, account, list_path):
    """Send a request for the list, or for a path under it, as its owner."""
    return lambda method, path="", **options: client.request(
        method, list_path + path, headers=account.headers, **options
    )


def get_names(response):
    return [item["record"]["name"] for item in response.json()["items"]]


@pytest.mark.parametrize(
    ("name", "expected_status"), [("", 422), ("  ", 422), ("ä" * 60, 201), ("ä" * 61, 422)]
)
def test_name_has_1_to_60_characters(client, account, name, expected_status):
    assert post_list(client, account, name).status_code == expected_status


def test_repeated_id_creates_one_list(client, account):
    list_id = post_list(client, account).json()["id"]

    assert post_list(client, account, id=list_id).status_code == 201
    assert client.get("/lists", headers=account.headers).json()["totalCount"] == 1


def test_list_limit_holds_under_concurrent_requests(client, account, monkeypatch):
    monkeypatch.setattr(service, "MAX_LISTS_PER_USER", 3)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_list(client, account), range(8)))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 5


def test_rename(send):
    send("PATCH", json={"name": " Winter "})

    assert send("GET").json()["name"] == "Winter"


def test_delete(send, place):
    send("PUT", f"/items/place/{place.id}")

    assert send("DELETE").status_code == 204
    assert send("GET").status_code == 404


def test_places_and_routes_are_listed_newest_first(session, send, place):
    send("PUT", f"/items/place/{place.id}")
    send("PUT", f"/items/route/{insert_route(session).id}")

    assert get_names(send("GET")) == ["Orinoron kierros", "Niittylahden laavu"]


def test_adding_an_item_twice_keeps_one(send, place):
    send("PUT", f"/items/place/{place.id}")

    assert get_names(send("PUT", f"/items/place/{place.id}")) == ["Niittylahden laavu"]


def test_adding_an_item_changes_updated_at(send, place):
    updated_at = send("GET").json()["updatedAt"]

    assert send("PUT", f"/items/place/{place.id}").json()["updatedAt"] != updated_at


def test_removed_item_is_restored_to_its_position(session, send):
    older, newer = insert_place(session, name="Older"), insert_place(session, name="Newer")
    added_at = send("PUT", f"/items/place/{older.id}").json()["items"][0]["addedAt"]
    send("PUT", f"/items/place/{newer.id}")
    assert get_names(send("DELETE", f"/items/place/{older.id}")) == ["Newer"]

    response = send("PUT", f"/items/place/{older.id}", json={"addedAt": added_at})

    assert get_names(response) == ["Newer", "Older"]


def test_unknown_record_is_refused(send):
    assert send("PUT", "/items/route/999999").status_code == 404


def test_full_list_refuses_another_item(session, send, place, monkeypatch):
    monkeypatch.setattr(items, "MAX_ITEMS_PER_LIST", 1)
    send("PUT", f"/items/place/{place.id}")

    assert send("PUT", f"/items/place/{insert_place(session).id}").json()["code"] == "list_full"


def test_retired_place_stays_readable(session, send, place):
    send("PUT", f"/items/place/{place.id}")
    place.retired_at = datetime.now(UTC)
    session.commit()

    assert send("GET").json()["items"][0]["record"]["isVisible"] is False


def test_merged_place_is_listed_and_removed_as_its_target(session, send, place):
    target = insert_place(session, name="Target")
    send("PUT", f"/items/place/{place.id}")
    place.merged_into_id = target.id
    session.commit()

    assert get_names(send("GET")) == ["Target"]
    assert get_names(send("DELETE", f"/items/place/{target.id}")) == []


def test_another_user_does_not_see_the_list(client, list_path):
    assert client.get("/lists", headers=sign_in(client).headers).json()["items"] == []


def test_another_user_cannot_take_over_the_id(client, list_path):
    assert post_list(client, sign_in(client), id=list_path.split("/")[2]).status_code == 409


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("PUT", "/items/place/{}"),
        ("DELETE", "/items/place/{}"),
    ],
)
def test_another_user_is_refused(client, send, list_path, place, method, path):
    expected = send("PUT", f"/items/place/{place.id}").json()["items"]

    response = client.request(
        method,
        list_path + path.format(place.id),
        json={"name": "Mine"},
        headers=sign_in(client).headers,
    )

    assert response.status_code == 404
    assert send("GET").json()["items"] == expected
