"""The area records of an account."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tuvalle.accounts.models import User
from tuvalle.coordinates import BoundingBox
from tuvalle.errors import NotFoundError
from tuvalle.markers.tiles import get_dataset_version
from tuvalle.offline_areas import limits
from tuvalle.offline_areas.models import DownloadStatus, OfflineArea
from tuvalle.offline_areas.schemas import OfflineAreaInput, OfflineAreaOutput, OfflineAreaUpdate

STALE_AFTER = timedelta(days=30)


def list_areas(session: Session, owner: User) -> Sequence[OfflineArea]:
    query = select(OfflineArea).where(OfflineArea.owner_id == owner.id)
    return session.scalars(query.order_by(OfflineArea.created_at)).all()


def get_area(session: Session, owner: User, area_id: UUID) -> OfflineArea:
    area = session.get(OfflineArea, (owner.id, area_id))
    if area is None:
        raise NotFoundError(f"No offline area has id {area_id}")
    return area


def create_area(session: Session, owner: User, fields: OfflineAreaInput) -> OfflineArea:
    """The caller must hold the lock on `owner`, or concurrent requests could exceed the limit."""
    if existing_area := session.get(OfflineArea, (owner.id, fields.id)):
        return existing_area
    limits.require_allowed_bounds(BoundingBox(*fields.bbox))
    limits.require_allowed_size(fields.size_bytes)
    limits.require_room_for_area(len(list_areas(session, owner)))
    area = OfflineArea(owner_id=owner.id, **fields.model_dump())
    session.add(area)
    session.flush()
    return area


def update_area(area: OfflineArea, changes: OfflineAreaUpdate) -> None:
    if changes.size_bytes is not None:
        limits.require_allowed_size(changes.size_bytes)
    for name, value in changes.model_dump(exclude_none=True).items():
        setattr(area, name, value)


def delete_area(session: Session, owner: User, area_id: UUID) -> None:
    session.execute(delete(OfflineArea).filter_by(owner_id=owner.id, id=area_id))


def is_stale(area: OfflineArea, dataset_version: str) -> bool:
    is_expired = area.downloaded_at and datetime.now(UTC) - area.downloaded_at >= STALE_AFTER
    is_outdated = area.dataset_version not in (None, dataset_version)
    return area.status == DownloadStatus.READY and (is_expired or is_outdated)


def serialize_areas(session: Session, areas: Sequence[OfflineArea]) -> list[OfflineAreaOutput]:
    dataset_version = get_dataset_version(session)
    items = [OfflineAreaOutput.model_validate(area) for area in areas]
    for area, item in zip(areas, items, strict=True):
        if is_stale(area, dataset_version):
            item.status = "stale"
    return items
