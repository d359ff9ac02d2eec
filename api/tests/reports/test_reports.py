from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.content import post_photo, put_review

MISSING_PLACE = {"type": "missing_place", "text": "A new kota", "lat": 68.35, "lon": 27.46}


def post_report(client, headers=None, **fields):
    return client.post("/reports", json={"id": str(uuid4()), **fields}, headers=headers)


def select_reports(session, columns):
    return session.execute(text(f"SELECT {columns} FROM reports")).all()


def test_guest_report_is_stored_open_with_its_coordinates(client, session):
    assert post_report(client, **MISSING_PLACE).status_code == 201
    assert select_reports(session, "status, lat, lon, reporter_id") == [
        ("open", 68.35, 27.46, None)
    ]


def test_signed_in_reporter_is_recorded(client, session, account, place):
    post_report(client, account.headers, type="closed", placeId=str(place.id))

    assert select_reports(session, "place_id, reporter_id") == [(place.id, account.id)]


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "missing_place"},
        {"type": "wrong_info"},
        {"type": "inappropriate", "placeId": "1"},
        {"type": "closed", "placeId": "1", "lat": 62.0},
        MISSING_PLACE | {"lat": 27.46, "lon": 68.35},
        MISSING_PLACE | {"text": "x" * 1001},
    ],
)
def test_invalid_report_is_refused(client, fields):
    assert post_report(client, **fields).status_code == 422


@pytest.mark.parametrize(
    "fields",
    [{"type": "closed", "placeId": "999999"}, {"type": "inappropriate", "photoId": "0" * 32}],
)
def test_report_of_something_unknown_is_refused(client, fields):
    assert post_report(client, **fields).status_code == 404


@pytest.mark.parametrize(("kind", "create"), [("review", put_review), ("photo", post_photo)])
def test_content_report_names_the_content_and_its_place(
    client, session, account, place, kind, create
):
    content_id = create(client, account, place).json()["id"]

    post_report(client, type="inappropriate", **{f"{kind}Id": content_id})

    assert select_reports(session, f"{kind}_id::text, place_id") == [(content_id, place.id)]


def test_concurrent_requests_with_one_id_store_one_report(client, session):
    body = {"id": str(uuid4()), **MISSING_PLACE}

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: post_report(client, **body), range(4)))

    assert {response.status_code for response in responses} == {201}
    assert select_reports(session, "count(*)") == [(1,)]


def test_twenty_first_report_is_rate_limited_but_a_repeat_is_not(client):
    report_ids = [post_report(client, **MISSING_PLACE).json()["id"] for _ in range(20)]

    assert post_report(client, **MISSING_PLACE).status_code == 429
    assert post_report(client, id=report_ids[0], **MISSING_PLACE).status_code == 201
