from typing import Annotated

from fastapi import APIRouter, Query

from tuvalle.dependencies import DatabaseSession
from tuvalle.places.service import get_record
from tuvalle.routes import service
from tuvalle.routes.models import Route
from tuvalle.routes.schemas import RouteDetail, RouteQuery, RouteSummary
from tuvalle.schemas import Page, RecordIdInput

router = APIRouter(tags=["routes"])


@router.get("/routes")
def list_routes(
    session: DatabaseSession, query: Annotated[RouteQuery, Query()]
) -> Page[RouteSummary]:
    return service.find_routes(session, query)


@router.get("/routes/{id}")
def get_route(session: DatabaseSession, id: RecordIdInput) -> RouteDetail:
    return service.serialize_route_details(session, [get_record(session, Route, id)])[0]
