from collections.abc import Sequence
from itertools import chain

import shapely
from sqlalchemy import select, true
from sqlalchemy.orm import Session

from tuvalle.places.listing import find_record_ids, load_records
from tuvalle.places.schemas import RecordProvenance
from tuvalle.routes.models import Route
from tuvalle.routes.nearby_places import find_places_along
from tuvalle.routes.polyline import Polyline, RouteLines
from tuvalle.routes.schemas import RouteDetail, RouteGeometry, RouteQuery, RouteSummary
from tuvalle.schemas import Page

# About 10 cm.
COORDINATE_DECIMALS = 6


def find_routes(session: Session, query: RouteQuery) -> Page[RouteSummary]:
    type_condition = Route.type.in_(query.type) if query.type else true()
    ids, total_count = find_record_ids(session, Route, query, type_condition)
    return Page(
        items=[RouteSummary.model_validate(route) for route in load_records(session, Route, ids)],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )


def split_geometry(geometry: shapely.MultiLineString, branch_count: int) -> RouteLines:
    lines = [Polyline(shapely.get_coordinates(line)) for line in geometry.geoms]
    main_count = len(lines) - branch_count
    return RouteLines(main=lines[:main_count], branches=lines[main_count:])


def serialize_route_details(session: Session, routes: Sequence[Route]) -> list[RouteDetail]:
    """`routes` must have their `provider` loaded. The query count does not depend on them."""
    rows = session.execute(
        select(Route.id, Route.geometry, Route.branch_count, Route.elevation_profile).where(
            Route.id.in_([route.id for route in routes])
        )
    ).all()
    profiles = {row.id: row.elevation_profile for row in rows}
    lines = {row.id: split_geometry(row.geometry, row.branch_count) for row in rows}
    places = find_places_along(session, lines)
    return [
        RouteDetail(
            **RouteSummary.model_validate(route).model_dump(),
            **RecordProvenance.model_validate(route).model_dump(),
            description=route.description,
            branch_count=len(lines[route.id].branches),
            geometry=RouteGeometry(
                coordinates=[
                    line.vertices.round(COORDINATE_DECIMALS).tolist()
                    for line in chain(*lines[route.id])
                ]
            ),
            elevation_profile=profiles[route.id],
            places=places.get(route.id, []),
        )
        for route in routes
    ]
