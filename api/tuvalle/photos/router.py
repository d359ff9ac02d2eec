from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Form, Query, UploadFile
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from tuvalle.accounts.dependencies import BearerToken, LockedUser, get_locked_user
from tuvalle.dependencies import AppSettings, DatabaseEngine, DatabaseSession
from tuvalle.pagination import PageQuery
from tuvalle.photos import service
from tuvalle.photos.schemas import PhotoOutput
from tuvalle.photos.storage import PhotoVariant
from tuvalle.places.models import Place
from tuvalle.places.service import get_record
from tuvalle.rate_limits.service import RateLimit, RequestRateLimiter
from tuvalle.schemas import Page, RecordIdInput

router = APIRouter(tags=["photos"])

# One file, with room for the multipart framing.
MAX_BODY_BYTES = service.MAX_FILE_BYTES + 64 * 1024
UPLOADS_PER_USER = RateLimit("uploads_per_user", 200, timedelta(hours=1))
# An upload that waits here holds no thread and no connection, so it delays no other request.
UPLOAD_CAPACITY = CapacityLimiter(2)
# Private, so that no shared cache serves a photo after it is hidden or deleted.
FILE_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}


@router.get("/places/{id}/photos")
def list_photos(
    session: DatabaseSession,
    settings: AppSettings,
    id: RecordIdInput,
    query: Annotated[PageQuery, Query()],
) -> Page[PhotoOutput]:
    return service.list_photos(session, settings, get_record(session, Place, id).id, query)


@router.post("/places/{id}/photos", status_code=HTTPStatus.CREATED)
async def add_photo(
    engine: DatabaseEngine,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    token: BearerToken,
    id: RecordIdInput,
    photo_id: Annotated[UUID, Form(alias="id", description="A repeated id stores nothing new.")],
    file: UploadFile,
) -> PhotoOutput:
    def store_photo() -> PhotoOutput:
        with Session(engine) as session, session.begin():
            user = get_locked_user(session, settings, token)
            limiter.count_request(UPLOADS_PER_USER, str(user.id))
            place = get_record(session, Place, id)
            photo = service.add_photo(session, settings, user, place.id, photo_id, file)
            return service.serialize_photo(settings, photo)

    return await to_thread.run_sync(store_photo, limiter=UPLOAD_CAPACITY)


@router.get(
    "/photos/{id}/{variant}.jpg",
    response_class=FileResponse,
    responses={HTTPStatus.OK.value: {"content": {"image/jpeg": {}}}},
)
def get_photo_file(
    session: DatabaseSession, settings: AppSettings, id: UUID, variant: PhotoVariant
) -> FileResponse:
    path = service.get_visible_file(session, settings, id, variant)
    return FileResponse(path, media_type="image/jpeg", headers=FILE_HEADERS)


@router.delete("/photos/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_photo(
    session: DatabaseSession, settings: AppSettings, user: LockedUser, id: UUID
) -> None:
    service.delete_photo(session, settings, user, id)
