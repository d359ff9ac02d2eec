from datetime import UTC, datetime, timedelta

import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import select
from tenacity import retry, stop_after_delay, wait_fixed

from tests.shares.share_client import EXPIRED_VIEW, STOPPED_VIEW, create_share, set_expiry
from tuvalle.app import create_app
from tuvalle.shares import lifespan
from tuvalle.shares.models import LocationShare


def read_stored_shares(session):
    columns = (LocationShare.state, LocationShare.last_lat, LocationShare.label)
    return session.execute(select(*columns).order_by(LocationShare.started_at)).all()


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def test_stop_erases_the_position_and_the_label(share, session):
    share.upload()

    share.stop()

    assert read_stored_shares(session) == [("stopped", None, None)]


def test_stopped_share_refuses_uploads(share):
    share.stop()

    response = share.upload()

    assert (response.status_code, response.json()["code"]) == (409, "share_ended")


def test_stop_can_be_repeated(share):
    assert [share.stop().status_code, share.stop().status_code] == [204, 204]


def test_share_is_active_a_minute_before_its_expiry(share):
    with advance_clock(minutes=59):
        assert share.upload().status_code == 204


def test_expired_share_refuses_a_fix_recorded_before_the_expiry(share):
    with advance_clock(minutes=61):
        assert share.upload(age=timedelta(minutes=30)).status_code == 409


def test_refused_upload_erases_the_expired_position(share, session):
    share.upload()

    with advance_clock(minutes=61):
        share.upload()

    assert read_stored_shares(session) == [("expired", None, None)]


def test_expired_share_shows_no_position(share):
    share.upload()

    with advance_clock(minutes=61):
        assert share.read_view() == EXPIRED_VIEW


def test_periodic_purge_erases_an_expired_share_that_nobody_opens(
    share, session, settings, mailer, monkeypatch
):
    @retry(stop=stop_after_delay(30), wait=wait_fixed(0.02), reraise=True)
    def wait_until_erased():
        assert read_stored_shares(session) == [("expired", None, None)]

    share.upload()
    set_expiry(session, timedelta(minutes=-1))
    monkeypatch.setattr(lifespan, "PURGE_INTERVAL_S", 0.01)

    with TestClient(create_app(settings, mailer)):
        wait_until_erased()


def test_purge_deletes_a_share_30_days_after_its_end(client, account, share, engine, session):
    create_share(client, account.headers, duration_hours=None, label="Open-ended")
    share.stop()

    with advance_clock(days=31):
        lifespan.run_purge(engine)

    assert read_stored_shares(session) == [("active", None, "Open-ended")]


def test_account_deletion_ends_its_shares(client, account, share):
    share.upload()

    client.delete("/me", headers=account.headers)

    assert share.read_view() == STOPPED_VIEW
