"""Writes lists, reviews, photos and reports through the API."""

from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (64, 48), "green")).save(buffer, image_format, **options)
    return buffer.getvalue()


def post_photo(client, account, place, content=None, photo_id=None):
    return client.post(
        f"/places/{place.id}/photos",
        data={"id": photo_id or str(uuid4())},
        files={"file": ("photo.jpg", encode_image() if content is None else content)},
        headers=account.headers,
    )


def put_review(client, account, place, **fields):
    body = {"id": str(uuid4()), "stars": 4, "text": "Dry firewood.", **fields}
    return client.put(f"/places/{place.id}/review", json=body, headers=account.headers)


def post_list(client, account, name="Lapland", **fields):
    return client.post("/lists", json={"name": name, **fields}, headers=account.headers)


def find_photo_files(settings):
    return list(settings.media_directory.rglob("*.jpg"))
