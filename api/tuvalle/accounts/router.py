from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends

from tuvalle.accounts import codes, sessions
from tuvalle.accounts.dependencies import CurrentSession, CurrentUser, LockedUser
from tuvalle.accounts.mailer import AppMailer
from tuvalle.accounts.schemas import (
    CodeRequest,
    Profile,
    ProfileUpdate,
    SessionGrant,
    SessionRequest,
)
from tuvalle.dependencies import AppSettings, DatabaseEngine, DatabaseSession
from tuvalle.photos.storage import delete_user_files
from tuvalle.rate_limits.service import RateLimit, RequestRateLimiter

router = APIRouter(tags=["accounts"])

# Mobile networks put many phones behind one address, hence the higher limits per client.
CODES_PER_CLIENT = RateLimit("codes_per_client", 30, timedelta(hours=1))
CODES_PER_ADDRESS = RateLimit("codes_per_address", 5, timedelta(minutes=15))
DAILY_CODES_PER_ADDRESS = RateLimit("daily_codes_per_address", 20, timedelta(days=1))
SIGN_INS_PER_CLIENT = RateLimit("sign_ins_per_client", 150, timedelta(hours=1))
# Threads of their own, so that a stalled SMTP server delays no other kind of request.
MAIL_CAPACITY = CapacityLimiter(20)


@router.post("/auth/codes", status_code=HTTPStatus.NO_CONTENT)
async def send_code(
    engine: DatabaseEngine,
    settings: AppSettings,
    mailer: AppMailer,
    limiter: RequestRateLimiter,
    code: Annotated[str, Depends(codes.generate_code)],
    body: CodeRequest,
) -> None:
    def deliver_code() -> None:
        limiter.count_client_request(CODES_PER_CLIENT)
        limiter.count_request(CODES_PER_ADDRESS, body.email)
        limiter.count_request(DAILY_CODES_PER_ADDRESS, body.email)
        codes.send_code(engine, settings, mailer, body, code)

    await to_thread.run_sync(deliver_code, limiter=MAIL_CAPACITY)


@router.post("/auth/sessions")
def create_session(
    session: DatabaseSession,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    body: SessionRequest,
) -> SessionGrant:
    limiter.count_client_request(SIGN_INS_PER_CLIENT)
    language = codes.redeem_code(session, settings, body.email, body.code)
    return sessions.open_session(session, settings, body.email, language)


@router.put("/auth/sessions/current")
def renew_session(
    session: DatabaseSession, settings: AppSettings, user_session: CurrentSession
) -> SessionGrant:
    sessions.lock_session(session, user_session)
    return sessions.issue_token(settings, user_session)


@router.delete("/auth/sessions/current", status_code=HTTPStatus.NO_CONTENT)
def revoke_session(session: DatabaseSession, user_session: CurrentSession) -> None:
    session.delete(user_session)


@router.get("/me")
def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("/me")
def update_profile(user: LockedUser, body: ProfileUpdate) -> Profile:
    if body.display_name is not None:
        user.display_name = body.display_name or None
    if body.language is not None:
        user.language = body.language
    return Profile.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: DatabaseSession, settings: AppSettings, user: LockedUser) -> None:
    """Foreign keys delete the user's sessions and content, and detach the user's reports."""
    session.delete(user)
    session.flush()
    # Before the commit: a failure then leaves an account that can repeat the request, instead of
    # files that nothing refers to.
    delete_user_files(settings, user.id)
