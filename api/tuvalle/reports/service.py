from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuvalle.errors import NotFoundError
from tuvalle.photos.models import Photo
from tuvalle.places.models import Place
from tuvalle.places.service import get_record
from tuvalle.reports.models import Report
from tuvalle.reports.schemas import ReportInput
from tuvalle.reviews.models import Review


def get_content_place_id(session: Session, model: type[Review | Photo], content_id: UUID) -> int:
    # The lock keeps the row from being deleted before the report references it.
    content = session.get(model, content_id, with_for_update={"read": True, "key_share": True})
    if not isinstance(content, Review | Photo):
        raise NotFoundError(f"No {model.__name__.lower()} has id {content_id}")
    return content.place_id


def resolve_place_id(session: Session, body: ReportInput) -> int | None:
    if body.review_id:
        return get_content_place_id(session, Review, body.review_id)
    if body.photo_id:
        return get_content_place_id(session, Photo, body.photo_id)
    return get_record(session, Place, body.place_id).id if body.place_id else None


def store_report(session: Session, body: ReportInput, reporter_id: UUID | None) -> None:
    columns = body.model_dump() | {
        "place_id": resolve_place_id(session, body),
        "reporter_id": reporter_id,
    }
    session.execute(insert(Report).values(columns).on_conflict_do_nothing())
