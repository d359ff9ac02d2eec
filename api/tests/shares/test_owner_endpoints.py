import re
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from tests.shares.share_client import STOPPED_VIEW, create_share
from tests.support.accounts import sign_in


def test_creation_returns_a_link_with_a_22_character_token(client, account):
    body = client.post("/shares", json={"durationHours": 1}, headers=account.headers).json()

    assert re.fullmatch(r"[\w-]{22}", body["token"])
    assert body["url"] == f"https://tuvalle.example/s/{body['token']}"


@pytest.mark.parametrize("hours", [1, 4, 12, 24])
def test_share_expires_after_its_duration(client, account, hours):
    body = client.post("/shares", json={"durationHours": hours}, headers=account.headers).json()

    duration = datetime.fromisoformat(body["expiresAt"]) - datetime.fromisoformat(body["startedAt"])
    assert duration == timedelta(hours=hours)


def test_share_without_a_duration_has_no_expiry(client, account):
    view = create_share(client, account.headers, duration_hours=None).read_view()

    assert view == {**STOPPED_VIEW, "state": "active"}


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"durationHours": 0},
        {"durationHours": 2},
        {"durationHours": 1, "label": "x" * 61},
        {"durationHours": 1, "label": "a\0b"},
    ],
)
def test_invalid_share_is_refused(client, account, body):
    assert client.post("/shares", json=body, headers=account.headers).status_code == 422


def test_eleventh_active_share_is_refused(client, account):
    for _ in range(10):
        create_share(client, account.headers)

    response = client.post("/shares", json={"durationHours": 1}, headers=account.headers)

    assert (response.status_code, response.json()["code"]) == (409, "share_limit")


def test_list_has_only_the_active_shares_of_the_owner(client, account, share):
    create_share(client, account.headers, label="Stopped").stop()
    create_share(client, sign_in(client).headers, label="Another account")

    items = client.get("/shares", headers=account.headers).json()["items"]

    assert [item["label"] for item in items] == ["Mum"]


def test_token_alone_cannot_upload_or_stop(share):
    guest = replace(share, headers={})

    assert (guest.upload().status_code, guest.stop().status_code) == (401, 401)


def test_another_account_cannot_upload_or_stop(client, share):
    stranger = replace(share, headers=sign_in(client).headers)

    assert (stranger.upload().status_code, stranger.stop().status_code) == (404, 404)
    assert share.read_view()["state"] == "active"


def test_uploaded_position_is_readable(share):
    share.upload(recordedAt="2020-02-01T12:00:00Z", accuracyM=8, batteryLevel=0.5)

    view = share.read_view()

    assert (view["lastLat"], view["lastLon"]) == (68.33, 27.33)
    assert (view["accuracyM"], view["batteryLevel"]) == (8, 0.5)
    assert datetime.fromisoformat(view["lastAt"]) == datetime(2020, 2, 1, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 91},
        {"lon": "NaN"},
        {"accuracyM": -1},
        {"batteryLevel": 50},
        {"recordedAt": "2020-02-01T12:00:00"},
        {"recordedAt": "0001-01-01T00:00:00+14:00"},
    ],
)
def test_invalid_position_is_refused(share, fields):
    assert share.upload(**fields).status_code == 422


def test_older_fix_does_not_replace_a_newer_one(share):
    share.upload(lat=61)
    share.upload(lat=62, age=timedelta(minutes=1))

    assert share.read_view()["lastLat"] == 61


def test_fix_dated_in_the_future_does_not_block_later_ones(share):
    share.upload(lat=61, age=timedelta(days=-365))
    share.upload(lat=62)

    assert share.read_view()["lastLat"] == 62
