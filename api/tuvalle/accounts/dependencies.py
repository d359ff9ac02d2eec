"""FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tuvalle.accounts.models import User, UserSession
from tuvalle.accounts.sessions import authenticate_token, lock_user
from tuvalle.dependencies import AppSettings, DatabaseSession


async def get_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str | None:
    return credentials.credentials if credentials else None


BearerToken = Annotated[str | None, Depends(get_bearer_token)]


def get_current_session(
    session: DatabaseSession, settings: AppSettings, token: BearerToken
) -> UserSession:
    return authenticate_token(session, settings, token)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


def get_locked_user(session: DatabaseSession, settings: AppSettings, token: BearerToken) -> User:
    return lock_user(session, authenticate_token(session, settings, token).user_id)


def get_optional_user(
    session: DatabaseSession, settings: AppSettings, token: BearerToken
) -> User | None:
    return None if token is None else get_locked_user(session, settings, token)


CurrentUser = Annotated[User, Depends(get_current_user)]
# For writes. One user's writes then run one at a time, so a count limit holds under concurrent
# requests, and no insert races the deletion of the account.
LockedUser = Annotated[User, Depends(get_locked_user)]
# A `LockedUser`, or None for a guest. A token that is sent must be valid.
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
