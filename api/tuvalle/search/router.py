from typing import Annotated

from fastapi import APIRouter, Query

from tuvalle.dependencies import DatabaseSession
from tuvalle.schemas import Page
from tuvalle.search.gazetteer import geocode_name
from tuvalle.search.schemas import GeocodeQuery, NamedLocation

router = APIRouter(tags=["search"])


@router.get("/geocode")
def geocode(
    session: DatabaseSession, query: Annotated[GeocodeQuery, Query()]
) -> Page[NamedLocation]:
    items = geocode_name(session, query)
    return Page(items=items, total_count=len(items), next_cursor=None)
