"""The owner's endpoints."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Response

from tuvalle.accounts.dependencies import CurrentUser, LockedUser
from tuvalle.dependencies import AppSettings, DatabaseSession
from tuvalle.errors import ApiError, build_error_response
from tuvalle.rate_limits.service import RateLimit, RequestRateLimiter
from tuvalle.schemas import Page
from tuvalle.settings import Settings
from tuvalle.shares import service, viewer_router
from tuvalle.shares.lifespan import run_share_tasks
from tuvalle.shares.models import LocationShare, ShareState
from tuvalle.shares.schemas import OwnedShare, ShareInput, SharePositionInput

CREATION_LIMIT = RateLimit("share creation", 60, timedelta(hours=1))
UPLOAD_LIMIT = RateLimit("position upload", 600, timedelta(minutes=1))

router = APIRouter(tags=["shares"], lifespan=run_share_tasks)
router.include_router(viewer_router.router)


def describe_share(share: LocationShare, settings: Settings) -> OwnedShare:
    return OwnedShare(
        token=share.token,
        url=settings.build_public_url(f"/s/{share.token}"),
        label=share.label,
        started_at=share.started_at,
        expires_at=share.expires_at,
        last_at=share.last_at,
    )


@router.post("/shares", status_code=HTTPStatus.CREATED)
def create_share(
    body: ShareInput,
    user: LockedUser,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> OwnedShare:
    rate_limiter.count_request(CREATION_LIMIT, str(user.id))
    return describe_share(service.create_share(session, user.id, body), settings)


@router.get("/shares")
def list_shares(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> Page[OwnedShare]:
    """The account's active shares, newest first."""
    shares = service.list_active_shares(session, user.id)
    items = [describe_share(share, settings) for share in shares]
    return Page(items=items, total_count=len(items), next_cursor=None)


@router.put("/shares/{token}/position", status_code=HTTPStatus.NO_CONTENT)
def upload_share_position(
    token: str,
    body: SharePositionInput,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: RequestRateLimiter,
) -> Response:
    """Answers 409 when the share is stopped or expired."""
    rate_limiter.count_request(UPLOAD_LIMIT, str(user.id))
    share = service.lock_owned_share(session, user.id, token)
    if share.state != ShareState.ACTIVE:
        # Raising would roll back the erasure of a share that this request found expired.
        error = ApiError(HTTPStatus.CONFLICT, "share_ended", f"The share is {share.state}")
        return build_error_response(error)
    service.store_position(share, body)
    return Response(status_code=HTTPStatus.NO_CONTENT)


@router.delete("/shares/{token}", status_code=HTTPStatus.NO_CONTENT)
def stop_share(token: str, user: CurrentUser, session: DatabaseSession) -> None:
    """Stopping a share that has ended changes nothing, so the request can be repeated."""
    service.stop_share(session, user.id, token)
