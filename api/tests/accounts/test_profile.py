import shutil
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.accounts import sign_in
from tests.support.content import find_photo_files, post_list, post_photo, put_review


def patch_profile(client, account, **fields):
    return client.patch("/me", json=fields, headers=account.headers)


def test_changing_the_language_keeps_the_display_name(client, account):
    patch_profile(client, account, displayName="  Tunturi  ")

    profile = patch_profile(client, account, language="sv").json()

    assert (profile["displayName"], profile["language"]) == ("Tunturi", "sv")


def test_empty_display_name_removes_it(client, account):
    patch_profile(client, account, displayName="Tunturi")

    assert patch_profile(client, account, displayName=" ").json()["displayName"] is None


def test_display_name_over_40_characters_is_refused(client, account):
    assert patch_profile(client, account, displayName="x" * 41).status_code == 422


def test_changes_leave_another_account_alone(client, account):
    other = sign_in(client)

    patch_profile(client, other, displayName="Tunturi")
    client.delete("/me", headers=other.headers)

    assert client.get("/me", headers=account.headers).json()["displayName"] is None


def test_deletion_ends_the_sessions_of_every_device(client):
    phone, tablet = sign_in(client, "hiker@example.com"), sign_in(client, "hiker@example.com")

    assert client.delete("/me", headers=phone.headers).status_code == 204
    assert client.get("/me", headers=tablet.headers).status_code == 401


def test_deletion_removes_lists(client, session, account):
    post_list(client, account)

    client.delete("/me", headers=account.headers)

    assert session.scalar(text("SELECT count(*) FROM lists")) == 0


def test_deletion_corrects_ratings(client, account, place):
    put_review(client, account, place, stars=1)
    put_review(client, sign_in(client), place, stars=5)

    client.delete("/me", headers=account.headers)

    detail = client.get(f"/places/{place.id}").json()
    assert (detail["ratingAvg"], detail["ratingCount"]) == (5, 1)


def test_deletion_removes_only_the_users_photo_files(client, settings, account, place):
    other = sign_in(client)
    post_photo(client, account, place)
    post_photo(client, other, place)

    client.delete("/me", headers=account.headers)

    assert {path.parent.name for path in find_photo_files(settings)} == {str(other.id)}


def test_deletion_that_could_not_remove_the_files_can_be_repeated(
    client, settings, account, place, monkeypatch
):
    post_photo(client, account, place)
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", Mock(side_effect=PermissionError))
        with pytest.raises(PermissionError):
            client.delete("/me", headers=account.headers)

    client.delete("/me", headers=account.headers)

    assert find_photo_files(settings) == []


def test_deletion_detaches_reports(client, session, account, place):
    body = {"id": str(uuid4()), "type": "closed", "placeId": str(place.id)}
    client.post("/reports", json=body, headers=account.headers)

    client.delete("/me", headers=account.headers)

    assert session.execute(text("SELECT reporter_id FROM reports")).all() == [(None,)]


def test_every_table_but_reports_deletes_its_rows_with_the_user(session):
    exceptions = session.scalars(
        text("""
            SELECT conrelid::regclass::text FROM pg_constraint
            WHERE confrelid = 'users'::regclass AND confdeltype <> 'c'
        """)
    )

    assert exceptions.all() == ["reports"]
