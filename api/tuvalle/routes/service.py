from collections.abc import Sequence

from sqlalchemy import true
from sqlalchemy.orm import Session

from tuvalle.places.listing import find_record_ids, load_records
from tuvalle.places.schemas import RecordProvenance
from tuvalle.routes.models import Route
from tuvalle.routes.schemas import RouteDetail, RouteQuery, RouteSummary
from tuvalle.schemas import Page


def find_routes(session: Session, query: RouteQuery) -> Page[RouteSummary]:
    type_condition = Route.type.in_(query.type) if query.type else true()
    ids, total_count = find_record_ids(session, Route, query, type_condition)
    return Page(
        items=[RouteSummary.model_validate(route) for route in load_records(session, Route, ids)],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )


def serialize_route_details(session: Session, routes: Sequence[Route]) -> list[RouteDetail]:
    """`routes` must have their `provider` loaded."""
    return [
        RouteDetail(
            **RouteSummary.model_validate(route).model_dump(),
            **RecordProvenance.model_validate(route).model_dump(),
            description=route.description,
            geometry=route.geometry.__geo_interface__,
            elevation_profile=route.elevation_profile,
            places=[],
        )
        for route in routes
    ]
