from datetime import UTC, datetime

import pytest

from tests.support.records import insert_place


def test_detail_keeps_yes_no_and_not_known_apart(client, session):
    place = insert_place(session, firewood=True, overnight=False)

    detail = client.get(f"/places/{place.id}").json()

    assert (detail["firewood"], detail["overnight"], detail["wheelchair"]) == (True, False, None)


def test_detail_credits_its_provider(client, session):
    detail = client.get(f"/places/{insert_place(session).id}").json()

    assert (detail["source"], detail["credit"]) == ("registry", "Test registry")


def test_retired_place_is_still_readable(client, session):
    place = insert_place(session, retired_at=datetime(2026, 1, 1, tzinfo=UTC))

    assert client.get(f"/places/{place.id}").json()["isVisible"] is False


def test_merged_place_resolves_to_its_target(client, session):
    target = insert_place(session)
    duplicate = insert_place(session, merged_into_id=target.id)

    assert client.get(f"/places/{duplicate.id}").json()["id"] == str(target.id)


def test_hidden_place_is_not_found(client, session):
    response = client.get(f"/places/{insert_place(session, hidden=True).id}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("place_id", ["abc", "0", "99999999999999999999"])
def test_invalid_id_is_refused(client, place_id):
    assert client.get(f"/places/{place_id}").status_code == 422
