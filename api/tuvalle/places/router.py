from typing import Annotated

from fastapi import APIRouter, Query

from tuvalle.dependencies import DatabaseSession
from tuvalle.places import service
from tuvalle.places.models import Place
from tuvalle.places.schemas import PlaceDetail, PlaceQuery, PlaceSummary
from tuvalle.schemas import Page, RecordIdInput

router = APIRouter(tags=["places"])


@router.get("/places")
def list_places(
    session: DatabaseSession, query: Annotated[PlaceQuery, Query()]
) -> Page[PlaceSummary]:
    return service.find_places(session, query)


@router.get("/places/{id}")
def get_place(session: DatabaseSession, id: RecordIdInput) -> PlaceDetail:
    place = service.get_record(session, Place, id)
    return service.serialize_places(session, [place], PlaceDetail)[0]
