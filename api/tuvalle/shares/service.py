"""The life cycle of a location share."""

import re
import secrets
from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, update
from sqlalchemy.orm import Session

from tuvalle.errors import ApiError, NotFoundError
from tuvalle.shares.models import LocationShare, ShareState
from tuvalle.shares.schemas import ShareInput, SharePositionInput, ShareView

TOKEN_BYTES = 16
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{22}")
MAX_ACTIVE_SHARES = 10
ENDED_SHARE_RETENTION = timedelta(days=30)
# A reader cannot tell a token that never existed from a share that was stopped.
UNKNOWN_SHARE_VIEW = ShareView(state=ShareState.STOPPED)


def end_shares(session: Session, state: ShareState, condition: ColumnElement[bool]) -> None:
    """Move the active shares that meet `condition` to `state`, and erase what they held."""
    # Locking in one order keeps the purges of several workers from deadlocking.
    share_ids = (
        select(LocationShare.id)
        .where(LocationShare.state == ShareState.ACTIVE, condition)
        .order_by(LocationShare.id)
        .with_for_update()
    )
    session.execute(
        update(LocationShare)
        .where(LocationShare.id.in_(share_ids))
        .values(
            state=state,
            ended_at=datetime.now(UTC),
            label=None,
            last_lat=None,
            last_lon=None,
            last_at=None,
            accuracy_m=None,
            battery_level=None,
        )
    )


def purge_shares(session: Session) -> None:
    now = datetime.now(UTC)
    end_shares(session, ShareState.EXPIRED, LocationShare.expires_at <= now)
    cutoff = now - ENDED_SHARE_RETENTION
    session.execute(delete(LocationShare).where(LocationShare.ended_at < cutoff))


def load_shares(session: Session, query: Select[LocationShare]) -> Sequence[LocationShare]:
    """Return the shares of `query`, after expiring those that the purge has not reached yet."""
    shares = session.scalars(query).all()
    now = datetime.now(UTC)
    if due_ids := [share.id for share in shares if share.expires_at and share.expires_at <= now]:
        end_shares(session, ShareState.EXPIRED, LocationShare.id.in_(due_ids))
        # Another worker may have ended one of them first, so the rows are read again.
        return session.scalars(query.execution_options(populate_existing=True)).all()
    return shares


def list_active_shares(session: Session, owner_id: UUID) -> Sequence[LocationShare]:
    query = select(LocationShare).filter_by(owner_id=owner_id, state=ShareState.ACTIVE)
    return load_shares(session, query.order_by(LocationShare.started_at.desc()))


def create_share(session: Session, owner_id: UUID, body: ShareInput) -> LocationShare:
    """The caller locks the owner's row, so that concurrent requests count each other's shares."""
    if len(list_active_shares(session, owner_id)) >= MAX_ACTIVE_SHARES:
        message = f"An account can have at most {MAX_ACTIVE_SHARES} active shares"
        raise ApiError(HTTPStatus.CONFLICT, "share_limit", message)
    now = datetime.now(UTC)
    share = LocationShare(
        owner_id=owner_id,
        token=secrets.token_urlsafe(TOKEN_BYTES),
        label=body.label or None,
        started_at=now,
        expires_at=now + timedelta(hours=body.duration_hours) if body.duration_hours else None,
    )
    session.add(share)
    return share


def lock_owned_share(session: Session, owner_id: UUID, token: str) -> LocationShare:
    """Another owner's share is not found."""
    if TOKEN_PATTERN.fullmatch(token):
        query = select(LocationShare).filter_by(token=token, owner_id=owner_id).with_for_update()
        if shares := load_shares(session, query):
            return shares[0]
    raise NotFoundError("The account has no share with this token")


def store_position(share: LocationShare, position: SharePositionInput) -> None:
    """Keep `position` unless `share` holds a newer one."""
    # A time in the future would outrank every later fix.
    recorded_at = min(position.recorded_at, datetime.now(UTC))
    if share.last_at is not None and recorded_at < share.last_at:
        return
    share.last_lat = position.lat
    share.last_lon = position.lon
    share.last_at = recorded_at
    share.accuracy_m = position.accuracy_m
    share.battery_level = position.battery_level


def stop_share(session: Session, owner_id: UUID, token: str) -> None:
    share = lock_owned_share(session, owner_id, token)
    end_shares(session, ShareState.STOPPED, LocationShare.id == share.id)


def load_share_views(session: Session, tokens: Collection[str]) -> dict[str, ShareView]:
    """Return a view for each of `tokens`, known or not."""
    is_requested = LocationShare.token.in_(list(filter(TOKEN_PATTERN.fullmatch, tokens)))
    views = dict.fromkeys(tokens, UNKNOWN_SHARE_VIEW)
    for share in load_shares(session, select(LocationShare).where(is_requested)):
        is_active = share.state == ShareState.ACTIVE
        views[share.token] = (
            ShareView.model_validate(share) if is_active else ShareView(state=share.state)
        )
    return views
