from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from tuvalle.accounts.dependencies import CurrentUser, LockedUser
from tuvalle.dependencies import DatabaseSession
from tuvalle.pagination import PageQuery
from tuvalle.places.models import Place
from tuvalle.places.service import get_record
from tuvalle.reviews import service
from tuvalle.reviews.schemas import ReviewInput, ReviewOutput, ReviewPage
from tuvalle.schemas import RecordIdInput

router = APIRouter(tags=["reviews"])


@router.get("/places/{id}/reviews")
def list_reviews(
    session: DatabaseSession, id: RecordIdInput, query: Annotated[PageQuery, Query()]
) -> ReviewPage:
    return service.list_reviews(session, get_record(session, Place, id).id, query)


@router.get("/places/{id}/review")
def get_own_review(session: DatabaseSession, user: CurrentUser, id: RecordIdInput) -> ReviewOutput:
    return service.get_own_review(session, user.id, get_record(session, Place, id).id)


@router.put("/places/{id}/review")
def save_review(
    session: DatabaseSession, user: LockedUser, id: RecordIdInput, body: ReviewInput
) -> ReviewOutput:
    return service.save_review(session, user, get_record(session, Place, id).id, body)


@router.delete("/places/{id}/review", status_code=HTTPStatus.NO_CONTENT)
def delete_review(session: DatabaseSession, user: LockedUser, id: RecordIdInput) -> None:
    service.delete_review(session, user.id, get_record(session, Place, id).id)
