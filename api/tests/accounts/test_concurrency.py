"""Requests that arrive while another transaction of the same account is about to commit."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text
from tenacity import retry, stop_after_delay, wait_fixed

COUNT_BLOCKED_QUERIES = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
def send_during(engine, client, account):
    """Send a request, and commit `statement` once the request waits for its row locks."""

    @retry(stop=stop_after_delay(30), wait=wait_fixed(0.01), reraise=True)
    def wait_until_blocked():
        with engine.connect() as connection:
            assert connection.scalar(COUNT_BLOCKED_QUERIES) > 0

    def send(statement, method, path, body=None):
        with ThreadPoolExecutor(1) as executor, engine.begin() as connection:
            connection.execute(text(statement))
            response = executor.submit(
                client.request, method, path, json=body, headers=account.headers
            )
            wait_until_blocked()
        return response.result()

    return send


def test_renewal_during_sign_out_is_refused(send_during):
    response = send_during("DELETE FROM user_sessions", "PUT", "/auth/sessions/current")

    assert response.status_code == 401


def test_report_during_account_deletion_is_refused(send_during, place):
    body = {"id": str(uuid4()), "type": "closed", "placeId": str(place.id)}

    assert send_during("DELETE FROM users", "POST", "/reports", body).status_code == 401
