import json
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text
from websockets.sync.client import connect

from dev.processes import run_server
from tests.shares.share_client import EXPIRED_VIEW, STOPPED_VIEW, set_expiry
from tuvalle.app import create_app
from tuvalle.shares import stream
from tuvalle.shares.models import LocationShare


def receive_until(socket, **expected):
    """Return the first view that has the `expected` fields. A view can be sent more than once."""
    for _ in range(4):
        view = socket.receive_json()
        if expected.items() <= view.items():
            return view
    pytest.fail(f"No view had {expected}")


@pytest.fixture
def socket(share):
    """A viewer that has received the share's position."""
    share.upload(lat=61)
    with share.watch() as socket:
        assert socket.receive_json()["lastLat"] == 61
        yield socket


def test_upload_to_one_worker_reaches_a_viewer_on_another(share, socket, settings, mailer):
    with TestClient(create_app(settings, mailer)) as other_worker:
        replace(share, client=other_worker).upload(lat=62)

    assert receive_until(socket, lastLat=62) == share.read_view()


def test_stop_removes_the_position_and_closes_the_socket(share, socket):
    share.stop()

    assert receive_until(socket, state="stopped") == STOPPED_VIEW
    with pytest.raises(WebSocketDisconnect):
        socket.receive_json()


def test_expiry_removes_the_position_without_an_upload(socket, session):
    set_expiry(session, timedelta(seconds=0.3))

    assert receive_until(socket, state="expired") == EXPIRED_VIEW


def test_account_deletion_removes_the_position(client, account, socket):
    client.delete("/me", headers=account.headers)

    assert receive_until(socket, state="stopped") == STOPPED_VIEW


def test_unknown_token_streams_a_stopped_share(share):
    with replace(share, token="a" * 22).watch() as socket:
        assert socket.receive_json() == STOPPED_VIEW


def test_change_during_a_database_outage_reaches_the_viewer(socket, session):
    session.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND pid <> pg_backend_pid()
        """)
    )
    session.query(LocationShare).update({"last_lat": 62})
    session.commit()

    assert receive_until(socket, lastLat=62)["state"] == "active"


def test_unchanged_view_is_repeated_as_a_heartbeat(share, monkeypatch):
    monkeypatch.setattr(stream, "HEARTBEAT_INTERVAL_S", 0.01)

    with share.watch() as socket:
        views = [socket.receive_json() for _ in range(5)]

    assert views == [share.read_view()] * 5


def test_new_viewer_sends_nothing_to_the_others(share, socket):
    with share.watch() as new_socket:
        new_socket.receive_json()

    share.upload(lat=62)

    assert socket.receive_json()["lastLat"] == 62


def test_database_address_may_name_the_driver(share, settings, mailer, database_url):
    settings.database_url = database_url.replace("postgresql:", "postgresql+psycopg:")

    with (
        TestClient(create_app(settings, mailer)) as worker,
        replace(share, client=worker).watch() as socket,
    ):
        socket.receive_json()
        share.stop()

        assert receive_until(socket, state="stopped") == STOPPED_VIEW


def test_viewer_past_the_limit_is_told_to_try_later(share, socket, monkeypatch):
    monkeypatch.setattr(stream, "MAX_VIEWERS_PER_SHARE", 1)

    with share.watch() as extra_socket:
        assert extra_socket.receive()["code"] == 1013


def test_server_process_logs_no_token_or_position(database_url, settings, share, tmp_path, capfd):
    log_path = tmp_path / "server.log"
    environment = {"JWT_SECRET": settings.jwt_secret.get_secret_value()}
    with (
        run_server(database_url, environment=environment, log_path=log_path) as server,
        httpx.Client(base_url=server.url) as client,
        connect(f"{server.url.replace('http', 'ws')}/s/{share.token}/live") as socket,
    ):
        served_share = replace(share, client=client)
        served_share.upload(lat=68.33333)
        served_share.read_page()
        served_share.stop()
        assert [json.loads(message) for message in socket][-1] == STOPPED_VIEW

    log = log_path.read_text() + capfd.readouterr().err
    assert "/s/{token}" in log
    assert share.token not in log
    assert "68.33333" not in log
