from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tuvalle.accounts.dependencies import CurrentUser, LockedUser
from tuvalle.coordinates import BoundingBox
from tuvalle.dependencies import DatabaseSession
from tuvalle.offline_areas import content, limits, service
from tuvalle.offline_areas.schemas import (
    OfflineAreaContent,
    OfflineAreaInput,
    OfflineAreaOutput,
    OfflineAreaPreview,
    OfflineAreaPreviewQuery,
    OfflineAreaUpdate,
)
from tuvalle.rate_limits.service import RateLimit, RequestRateLimiter
from tuvalle.schemas import Page

router = APIRouter(prefix="/offline-areas", tags=["offline areas"])

CONTENT_RATE_LIMIT = RateLimit("offline_area_content", 120, timedelta(hours=1))


@router.get("")
def list_offline_areas(session: DatabaseSession, user: CurrentUser) -> Page[OfflineAreaOutput]:
    items = service.serialize_areas(session, service.list_areas(session, user))
    return Page(items=items, total_count=len(items), next_cursor=None)


@router.post("", status_code=HTTPStatus.CREATED)
def create_offline_area(
    session: DatabaseSession, user: LockedUser, body: OfflineAreaInput
) -> OfflineAreaOutput:
    return service.serialize_areas(session, [service.create_area(session, user, body)])[0]


@router.get("/preview")
def preview_offline_area(
    session: DatabaseSession, _user: CurrentUser, query: Annotated[OfflineAreaPreviewQuery, Query()]
) -> OfflineAreaPreview:
    limits.require_allowed_bounds(query.bbox)
    return content.preview_area(session, query.bbox)


@router.get("/{id}/content")
def get_offline_area_content(
    session: DatabaseSession, user: CurrentUser, rate_limiter: RequestRateLimiter, id: UUID
) -> OfflineAreaContent:
    area = service.get_area(session, user, id)
    rate_limiter.count_request(CONTENT_RATE_LIMIT, str(user.id))
    return content.load_content(session, BoundingBox(*area.bbox))


@router.patch("/{id}")
def update_offline_area(
    session: DatabaseSession, user: LockedUser, id: UUID, body: OfflineAreaUpdate
) -> OfflineAreaOutput:
    area = service.get_area(session, user, id)
    service.update_area(area, body)
    return service.serialize_areas(session, [area])[0]


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_offline_area(session: DatabaseSession, user: LockedUser, id: UUID) -> None:
    service.delete_area(session, user, id)
