from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from tests.support.accounts import sign_in
from tests.support.content import put_review
from tests.support.records import insert_place


def get_rating(client, place):
    detail = client.get(f"/places/{place.id}").json()
    return detail["ratingAvg"], detail["ratingCount"]


def list_reviews(client, place, **params):
    return client.get(f"/places/{place.id}/reviews", params=params).json()


def hide_review(session, response):
    session.execute(text("UPDATE reviews SET status = 'hidden' WHERE id = :id"), response.json())
    session.commit()


def merge_place(session, duplicate, target):
    duplicate.merged_into_id = target.id
    session.commit()


@pytest.mark.parametrize(
    "fields", [{"stars": 0}, {"stars": 6}, {"stars": 4.5}, {"text": "x" * 2001}, {"text": "\0"}]
)
def test_invalid_review_is_refused(client, account, place, fields):
    assert put_review(client, account, place, **fields).status_code == 422


def test_text_of_2000_characters_is_kept_as_written(client, account, place):
    review_text = "<b>ä</b>" * 250

    put_review(client, account, place, text=review_text)

    assert list_reviews(client, place)["items"][0]["text"] == review_text


def test_guest_sees_the_display_name_but_never_the_address(client, place):
    account = sign_in(client, "secret@example.com")
    client.patch("/me", json={"displayName": "Tunturi"}, headers=account.headers)
    put_review(client, account, place)

    response = client.get(f"/places/{place.id}/reviews")

    assert response.json()["items"][0]["authorName"] == "Tunturi"
    assert "secret" not in response.text


def test_second_review_by_the_same_user_edits_the_first(client, account, place):
    put_review(client, account, place, stars=2)
    put_review(client, account, place, stars=5)

    assert get_rating(client, place) == (5, 1)


def test_repeated_request_changes_nothing(client, account, place):
    first = put_review(client, account, place).json()

    assert put_review(client, account, place, id=first["id"]).json() == first


def test_rating_is_exact_under_concurrent_writes(client, place):
    writes = [(sign_in(client), stars) for stars in (1, 2, 3, 4, 5, 5, 5, 5)] * 3

    with ThreadPoolExecutor(8) as executor:
        responses = list(
            executor.map(lambda write: put_review(client, write[0], place, stars=write[1]), writes)
        )

    assert {response.status_code for response in responses} == {200}
    assert get_rating(client, place) == (3.75, 8)
    assert list_reviews(client, place)["starCounts"] == [1, 1, 1, 1, 4]


def test_review_hidden_in_sql_leaves_the_rating_and_the_list(client, session, account, place):
    put_review(client, sign_in(client), place, stars=5)

    hide_review(session, put_review(client, account, place, stars=1))

    assert get_rating(client, place) == (5, 1)
    assert [review["stars"] for review in list_reviews(client, place)["items"]] == [5]


def test_editing_a_hidden_review_leaves_it_hidden(client, session, account, place):
    hide_review(session, put_review(client, account, place))

    assert put_review(client, account, place, text="Edited").json()["status"] == "hidden"


def test_author_deletes_the_review(client, account, place):
    put_review(client, account, place)

    client.delete(f"/places/{place.id}/review", headers=account.headers)

    assert get_rating(client, place) == (None, 0)


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_another_user_is_refused(client, account, place, method):
    put_review(client, account, place)

    response = client.request(method, f"/places/{place.id}/review", headers=sign_in(client).headers)

    assert response.status_code == 404
    assert get_rating(client, place) == (4, 1)


def test_another_user_cannot_edit_the_review_by_its_id(client, account, place):
    review_id = put_review(client, account, place).json()["id"]

    assert put_review(client, sign_in(client), place, id=review_id, stars=1).status_code == 409
    assert get_rating(client, place) == (4, 1)


def test_pages_list_the_newest_first(client, place):
    for stars in (1, 2, 3):
        put_review(client, sign_in(client), place, stars=stars)

    first_page = list_reviews(client, place, limit=2)
    last_page = list_reviews(client, place, limit=2, cursor=first_page["nextCursor"])

    assert [review["stars"] for review in first_page["items"] + last_page["items"]] == [3, 2, 1]
    assert last_page["nextCursor"] is None


def test_review_does_not_change_the_dataset_version(client, account, place):
    version = client.get("/dataset").json()["version"]

    put_review(client, account, place)

    assert client.get("/dataset").json()["version"] == version


def test_merge_keeps_reviews_but_only_one_per_author(client, session, account, place):
    duplicate = insert_place(session)
    put_review(client, account, place, stars=5)
    put_review(client, account, duplicate, stars=1)
    put_review(client, sign_in(client), duplicate, stars=3)

    merge_place(session, duplicate, place)

    assert get_rating(client, place) == (4, 2)
    assert [review["stars"] for review in list_reviews(client, place)["items"]] == [3, 5]


def test_review_of_a_merged_place_is_edited_through_its_target(client, session, account, place):
    duplicate = insert_place(session)
    put_review(client, account, duplicate, stars=1)
    merge_place(session, duplicate, place)

    put_review(client, account, place, stars=5)

    assert get_rating(client, place) == (5, 1)
