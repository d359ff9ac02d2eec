from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine

from tests.support.accounts import sign_in


def travel_days(day_count):
    return time_machine.travel(datetime.now(UTC) + timedelta(days=day_count))


def get_status(client, headers):
    return client.get("/me", headers=headers).status_code


@pytest.mark.parametrize(("day_count", "expected_status"), [(179, 200), (181, 401)])
def test_token_lasts_180_days(client, account, day_count, expected_status):
    with travel_days(day_count):
        assert get_status(client, account.headers) == expected_status


def test_renewed_token_outlasts_the_first(client, account):
    with travel_days(170):
        token = client.put("/auth/sessions/current", headers=account.headers).json()["token"]

    with travel_days(340):
        sign_in(client)  # Deletes the expired sessions.
        assert get_status(client, {"Authorization": f"Bearer {token}"}) == 200


def test_sign_out_revokes_renewed_tokens_too(client, account):
    token = client.put("/auth/sessions/current", headers=account.headers).json()["token"]

    client.delete("/auth/sessions/current", headers=account.headers)

    assert get_status(client, account.headers) == 401
    assert get_status(client, {"Authorization": f"Bearer {token}"}) == 401


def test_sign_out_leaves_other_devices_signed_in(client):
    phone, tablet = sign_in(client, "hiker@example.com"), sign_in(client, "hiker@example.com")

    client.delete("/auth/sessions/current", headers=phone.headers)

    assert get_status(client, tablet.headers) == 200


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(client, account, key, algorithm):
    token = account.headers["Authorization"].split()[1]
    claims = jwt.decode(token, options={"verify_signature": False})

    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_status(client, headers) == 401
