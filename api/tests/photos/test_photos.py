from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import text

from tests.support.accounts import Account, sign_in
from tests.support.content import encode_image, find_photo_files, post_photo
from tests.support.records import insert_place
from tuvalle.photos import service

NOISY_JPEG = encode_image(Image.effect_noise((200, 200), 60))
MEGABYTE = 1024 * 1024


def list_photo_ids(client, place):
    return [photo["id"] for photo in client.get(f"/places/{place.id}/photos").json()["items"]]


def test_guest_can_load_the_photo_and_its_thumbnail(client, account, place):
    post_photo(client, account, place, encode_image(Image.new("RGB", (1000, 500))))

    [photo] = client.get(f"/places/{place.id}/photos").json()["items"]
    sizes = [
        Image.open(BytesIO(client.get(photo[key]).content)).size for key in ("url", "thumbnailUrl")
    ]

    assert sizes == [(1000, 500), (480, 240)]


def test_concurrent_uploads_of_one_id_store_one_photo(client, account, place):
    photo_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        responses = list(
            executor.map(lambda _: post_photo(client, account, place, photo_id=photo_id), range(4))
        )

    assert {response.status_code for response in responses} == {201}
    assert list_photo_ids(client, place) == [photo_id]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", (415, "photo_unsupported"), id="empty"),
        pytest.param(b"<svg></svg>", (415, "photo_unsupported"), id="not an image"),
        pytest.param(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", (415, "photo_unsupported"), id="HEIC"),
        pytest.param(NOISY_JPEG[:5000], (422, "photo_damaged"), id="truncated"),
        pytest.param(
            encode_image(Image.new("1", (9000, 9000)), "PNG"),
            (413, "photo_too_large"),
            id="pixel bomb",
        ),
        pytest.param(bytes(10 * MEGABYTE + 1), (413, "photo_too_large"), id="one byte over 10 MB"),
        pytest.param(bytes(11 * MEGABYTE), (413, "body_too_large"), id="oversized body"),
    ],
)
def test_unusable_file_is_refused(client, settings, account, place, content, expected):
    response = post_photo(client, account, place, content)

    assert (response.status_code, response.json()["code"]) == expected
    assert find_photo_files(settings) == []


def test_file_of_exactly_10_mb_is_accepted(client, account, place):
    content = NOISY_JPEG.ljust(10 * MEGABYTE, b"\0")

    assert post_photo(client, account, place, content).status_code == 201


@pytest.mark.parametrize(
    ("limit_name", "expected_code"),
    [
        ("MAX_PHOTOS_PER_USER", "photo_limit"),
        ("MAX_PHOTOS_PER_USER_AND_PLACE", "place_photo_limit"),
    ],
)
def test_photo_past_a_count_limit_is_refused(
    client, account, place, monkeypatch, limit_name, expected_code
):
    monkeypatch.setattr(service, limit_name, 1)
    post_photo(client, account, place)

    assert post_photo(client, account, place).json()["code"] == expected_code


def test_hidden_photo_is_neither_listed_nor_served(client, session, account, place):
    photo = post_photo(client, account, place).json()

    session.execute(text("UPDATE photos SET status = 'hidden'"))
    session.commit()

    assert list_photo_ids(client, place) == []
    assert [client.get(photo[key]).status_code for key in ("url", "thumbnailUrl")] == [404, 404]


def test_photo_of_a_merged_place_is_listed_under_its_target(client, session, account, place):
    photo_id = post_photo(client, account, place).json()["id"]
    target = insert_place(session)
    place.merged_into_id = target.id
    session.commit()

    assert list_photo_ids(client, target) == [photo_id]


def test_author_deletes_the_photo_and_its_files(client, settings, account, place):
    photo_id = post_photo(client, account, place).json()["id"]

    client.delete(f"/photos/{photo_id}", headers=account.headers)

    assert (list_photo_ids(client, place), find_photo_files(settings)) == ([], [])


def test_another_user_cannot_delete_the_photo(client, account, place):
    photo_id = post_photo(client, account, place).json()["id"]

    assert client.delete(f"/photos/{photo_id}", headers=sign_in(client).headers).status_code == 404
    assert list_photo_ids(client, place) == [photo_id]


def test_another_user_cannot_replace_the_photo_by_its_id(client, settings, account, place):
    photo_id = post_photo(client, account, place).json()["id"]

    assert post_photo(client, sign_in(client), place, photo_id=photo_id).status_code == 409
    assert len(find_photo_files(settings)) == 2


def test_guest_cannot_upload(client, place):
    assert post_photo(client, Account(None, {}), place).status_code == 401


def test_photo_of_a_hidden_places_duplicate_is_not_served(client, session, account, place):
    photo = post_photo(client, account, place).json()
    place.merged_into_id = insert_place(session, hidden=True).id
    session.commit()

    assert client.get(photo["url"]).status_code == 404
