from typing import Annotated

from fastapi import APIRouter, Query

from tuvalle.dependencies import DatabaseSession
from tuvalle.schemas import Page
from tuvalle.search.gazetteer import geocode_name
from tuvalle.search.parser import parse_sentence
from tuvalle.search.schemas import GeocodeQuery, NamedLocation, ParseRequest, ParseResult

router = APIRouter(tags=["search"])


@router.post("/search/parse")
def parse_search(session: DatabaseSession, request: ParseRequest) -> ParseResult:
    return parse_sentence(session, request)


@router.get("/geocode")
def list_geocode_candidates(
    session: DatabaseSession, query: Annotated[GeocodeQuery, Query()]
) -> Page[NamedLocation]:
    items = geocode_name(session, query)
    return Page(items=items, total_count=len(items), next_cursor=None)
