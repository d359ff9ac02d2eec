"""Session tokens: JWTs that name a revocable row of `user_sessions`."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from tuvalle.accounts.models import Language, User, UserSession
from tuvalle.accounts.schemas import Profile, SessionGrant
from tuvalle.errors import ApiError
from tuvalle.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "The bearer token is missing, invalid, expired or revoked",
            {"WWW-Authenticate": "Bearer"},
        )


def open_session(
    session: Session, settings: Settings, email: str, language: Language
) -> SessionGrant:
    """Sign `email` in. Its first sign-in creates the account, in `language`."""
    now = datetime.now(UTC)
    session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    user = session.scalars(
        insert(User)
        .values(email=email, language=language)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()
    user_session = UserSession(user=user, expires_at=now)
    session.add(user_session)
    session.flush()
    return issue_token(settings, user_session)


def issue_token(settings: Settings, user_session: UserSession) -> SessionGrant:
    """Extend `user_session` to a full lifetime. Its earlier tokens last until their own expiry."""
    now = datetime.now(UTC)
    user_session.expires_at = now + SESSION_LIFETIME
    claims = {
        "sub": str(user_session.user_id),
        "sid": str(user_session.id),
        "exp": user_session.expires_at,
    }
    token = jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)
    return SessionGrant(token=token, user=Profile.model_validate(user_session.user))


def authenticate_token(session: Session, settings: Settings, token: str | None) -> UserSession:
    """Return the session that `token` names, with its user, or raise a 401."""
    try:
        claims = jwt.decode(
            token or "",
            settings.jwt_secret.get_secret_value(),
            [JWT_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    user_session = session.get(
        UserSession, UUID(claims["sid"]), options=[joinedload(UserSession.user)]
    )
    if user_session is None:
        raise UnauthorizedError
    return user_session


def lock_session(session: Session, user_session: UserSession) -> None:
    """Hold the session's row until the transaction ends, or raise a 401 if it was just revoked."""
    query = select(UserSession.id).where(UserSession.id == user_session.id).with_for_update()
    if session.scalar(query) is None:
        raise UnauthorizedError


def lock_user(session: Session, user_id: UUID) -> User:
    """Hold the user's row until the transaction ends, or raise a 401 if it was just deleted."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError
    return user
