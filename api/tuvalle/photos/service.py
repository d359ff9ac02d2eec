from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased, joinedload

from tuvalle.accounts.content import (
    ContentStatus,
    insert_with_client_id,
    require_below_limit,
    select_merged_ids,
)
from tuvalle.accounts.models import User
from tuvalle.errors import ApiError, NotFoundError
from tuvalle.pagination import PageQuery
from tuvalle.photos import storage
from tuvalle.photos.encoding import encode_photo
from tuvalle.photos.models import Photo
from tuvalle.photos.schemas import PhotoOutput
from tuvalle.photos.storage import PhotoVariant
from tuvalle.places.models import Place
from tuvalle.schemas import Page
from tuvalle.settings import Settings

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PHOTOS_PER_USER = 1000
MAX_PHOTOS_PER_USER_AND_PLACE = 20

# Always the same thread: the allocator keeps the freed pixel buffers of each thread that decodes.
ENCODER = ThreadPoolExecutor(1, "photo-encoder")

SELECT_PHOTOS = select(Photo).options(joinedload(Photo.author))


def serialize_photo(settings: Settings, photo: Photo) -> PhotoOutput:
    return PhotoOutput(
        id=photo.id,
        author_uid=photo.author_id,
        author_name=photo.author.display_name,
        url=settings.build_public_url(f"/photos/{photo.id}/{PhotoVariant.FULL}.jpg"),
        thumbnail_url=settings.build_public_url(f"/photos/{photo.id}/{PhotoVariant.THUMBNAIL}.jpg"),
        width=photo.width,
        height=photo.height,
        created_at=photo.created_at,
    )


def list_photos(
    session: Session, settings: Settings, place_id: int, query: PageQuery
) -> Page[PhotoOutput]:
    is_listed = Photo.place_id.in_(select_merged_ids(Place, place_id)) & (
        Photo.status == ContentStatus.VISIBLE
    )
    total_count = session.execute(select(func.count()).where(is_listed)).scalar_one()
    photos = session.scalars(
        SELECT_PHOTOS.where(is_listed)
        .order_by(Photo.created_at.desc(), Photo.id)
        .offset(query.cursor)
        .limit(query.limit)
    )
    return Page(
        items=[serialize_photo(settings, photo) for photo in photos],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )


def find_own_photo(session: Session, author: User, photo_id: UUID) -> Photo | None:
    return session.scalar(SELECT_PHOTOS.where(Photo.id == photo_id, Photo.author_id == author.id))


def require_photo_quota(session: Session, author: User, place_id: int) -> None:
    user_count, place_count = session.execute(
        select(func.count(), func.count().filter(Photo.place_id == place_id)).where(
            Photo.author_id == author.id
        )
    ).one()
    require_below_limit(user_count, MAX_PHOTOS_PER_USER, "photo_limit")
    require_below_limit(place_count, MAX_PHOTOS_PER_USER_AND_PLACE, "place_photo_limit")


def add_photo(
    session: Session,
    settings: Settings,
    author: User,
    place_id: int,
    photo_id: UUID,
    file: UploadFile,
) -> Photo:
    """Store the photo, unless an earlier request did. The caller holds the lock on `author`."""
    if existing := find_own_photo(session, author, photo_id):
        return existing
    if (file.size or 0) > MAX_FILE_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "photo_too_large",
            f"file exceeds {MAX_FILE_BYTES} bytes",
        )
    require_photo_quota(session, author, place_id)
    encoded = ENCODER.submit(encode_photo, file.file).result()
    storage_key = storage.build_storage_key(author.id, photo_id)
    insert_with_client_id(
        session,
        Photo,
        id=photo_id,
        place_id=place_id,
        author_id=author.id,
        storage_key=storage_key,
        width=encoded.width,
        height=encoded.height,
    )
    storage.write_files(settings, storage_key, encoded.jpegs)
    return session.scalars(SELECT_PHOTOS.where(Photo.id == photo_id)).one()


def get_visible_file(
    session: Session, settings: Settings, photo_id: UUID, variant: PhotoVariant
) -> Path:
    # The place that lists the photo decides, which after a merge is not the photo's own.
    own_place = aliased(Place)
    storage_key = session.scalar(
        select(Photo.storage_key)
        .join(own_place, own_place.id == Photo.place_id)
        .join(Place, Place.id == func.coalesce(own_place.merged_into_id, own_place.id))
        .where(Photo.id == photo_id, Photo.status == ContentStatus.VISIBLE, ~Place.hidden)
    )
    path = storage.get_file_path(settings, storage_key, variant) if storage_key else None
    if path is None or not path.exists():
        raise NotFoundError(f"No photo has id {photo_id}")
    return path


def delete_photo(session: Session, settings: Settings, author: User, photo_id: UUID) -> None:
    photo = find_own_photo(session, author, photo_id)
    if photo is None:
        raise NotFoundError(f"The user has no photo with id {photo_id}")
    session.delete(photo)
    session.flush()
    # Before the commit, so that a failure leaves a row through which the request can be repeated.
    storage.delete_files(settings, photo.storage_key)
