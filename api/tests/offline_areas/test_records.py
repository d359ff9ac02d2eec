from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.offline_areas.areas import list_areas, post_area
from tests.support.accounts import sign_in
from tests.support.records import insert_place
from tuvalle.offline_areas.models import OfflineArea


def report_ready_area(client, account, age=timedelta(0)):
    area_id = post_area(client, account).json()["id"]
    report = {
        "status": "ready",
        "progress": 1,
        "datasetVersion": client.get("/dataset").json()["version"],
        "downloadedAt": (datetime.now(UTC) - age).isoformat(),
    }
    client.patch(f"/offline-areas/{area_id}", json=report, headers=account.headers)


def test_new_area_is_listed_as_queued(client, account):
    area_id = str(uuid4())

    response = post_area(client, account, id=area_id, name="  Puijo ")

    assert response.status_code == 201
    assert list_areas(client, account) == [
        {
            "id": area_id,
            "name": "Puijo",
            "bbox": [27.5, 62.8, 27.9, 63.0],
            "minZoom": 6,
            "maxZoom": 14,
            "sizeBytes": 200_000_000,
            "status": "queued",
            "progress": 0,
            "downloadedAt": None,
        }
    ]


def test_eleventh_area_is_refused(client, account):
    for _ in range(10):
        post_area(client, account)

    response = post_area(client, account)

    assert (response.status_code, response.json()["code"]) == (409, "area_limit_reached")


def test_concurrent_requests_cannot_exceed_the_limit(client, account):
    with ThreadPoolExecutor(16) as executor:
        statuses = executor.map(lambda _: post_area(client, account).status_code, range(16))

    assert sorted(statuses) == [201] * 10 + [409] * 6


def test_repeating_the_tenth_request_succeeds_and_adds_nothing(client, account):
    area_ids = [post_area(client, account).json()["id"] for _ in range(10)]

    assert post_area(client, account, id=area_ids[-1]).status_code == 201
    assert len(list_areas(client, account)) == 10


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"sizeBytes": 2_000_000_001}, "area_too_large"),
        ({"bbox": [21, 60, 31, 70], "sizeBytes": 1}, "area_too_large"),
        ({"bbox": [18.9, 60, 19.5, 60.2]}, "outside_finland"),
        ({"bbox": [27.9, 62.8, 27.5, 63]}, "invalid_request"),
        ({"bbox": [27.5, 62.8, 27.9]}, "invalid_request"),
        ({"name": " "}, "invalid_request"),
        ({"name": "a" * 61}, "invalid_request"),
        ({"minZoom": 15}, "invalid_request"),
    ],
)
def test_invalid_area_is_refused(client, account, fields, expected_code):
    response = post_area(client, account, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_update_changes_only_the_given_fields(client, account):
    area_id = post_area(client, account).json()["id"]

    area = client.patch(
        f"/offline-areas/{area_id}", json={"name": "Puijo"}, headers=account.headers
    ).json()

    assert (area["name"], area["sizeBytes"]) == ("Puijo", 200_000_000)


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, "ready"), (30, "stale")])
def test_area_is_stale_after_30_days(client, account, age_days, expected_status):
    report_ready_area(client, account, timedelta(days=age_days))

    assert list_areas(client, account)[0]["status"] == expected_status


def test_area_is_stale_after_a_dataset_change(client, session, account):
    report_ready_area(client, account)

    insert_place(session)

    assert list_areas(client, account)[0]["status"] == "stale"


def test_deletion_can_be_repeated(client, account):
    path = f"/offline-areas/{post_area(client, account).json()['id']}"

    statuses = [client.delete(path, headers=account.headers).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_areas(client, account) == []


def test_another_account_cannot_read_or_change_an_area(client, account):
    path = f"/offline-areas/{post_area(client, account).json()['id']}"
    other_account = sign_in(client)

    client.delete(path, headers=other_account.headers)

    assert client.patch(path, json={"name": "x"}, headers=other_account.headers).status_code == 404
    assert client.get(f"{path}/content", headers=other_account.headers).status_code == 404
    assert list_areas(client, other_account) == []
    assert [area["name"] for area in list_areas(client, account)] == ["Kuopio"]


def test_account_deletion_removes_its_areas(client, session, account):
    post_area(client, account)

    client.delete("/me", headers=account.headers)

    assert session.scalar(select(func.count()).select_from(OfflineArea)) == 0


@pytest.mark.parametrize("time", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"])
def test_download_time_that_could_not_be_read_back_is_refused(client, account, time):
    path = f"/offline-areas/{post_area(client, account).json()['id']}"

    response = client.patch(path, json={"downloadedAt": time}, headers=account.headers)

    assert list_areas(client, account)[0]["downloadedAt"] is None
    assert response.status_code == 422
