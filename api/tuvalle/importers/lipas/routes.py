"""Converts a LIPAS route site to a route, and its named sub-routes to routes of their own."""

from collections.abc import Iterable
from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from tuvalle.importers.errors import InvalidRecordError
from tuvalle.importers.finland import require_line_in_finland
from tuvalle.importers.lipas.schemas import CLOSED_STATUS, Feature, LineString, Site, SubRoute
from tuvalle.importers.lipas.text import join_paragraphs
from tuvalle.importers.records import CHILD_ID_SEPARATOR, RouteRecord
from tuvalle.importers.shapes import select_route_parts
from tuvalle.routes.enums import RouteType

ROUTE_TYPES = {
    4402: RouteType.SKI,
    4403: RouteType.HIKING,
    4404: RouteType.HIKING,
    4405: RouteType.HIKING,
    4411: RouteType.BIKE,
    4412: RouteType.BIKE,
}


def read_parts(features: Iterable[Feature]) -> list[NDArray[np.float64]]:
    return select_route_parts(
        np.array([(*vertex, np.nan)[:3] for vertex in feature.geometry.coordinates])
        for feature in features
        if isinstance(feature.geometry, LineString) and feature.geometry.coordinates
    )


def read_sub_route_lit(site: Site) -> bool | None:
    """The registry does not say which segments are lit, so only all or none carries over."""
    lit_length_km, length_km = site.properties.lit_route_length_km, site.properties.route_length_km
    if lit_length_km == 0:
        return False
    return True if lit_length_km and length_km and lit_length_km >= length_km else None


def convert_sub_route(site: Site, route: RouteRecord, sub_route: SubRoute) -> RouteRecord | None:
    """Return None for a sub-route that has no name, no line, or the line of its whole site."""
    feature_ids = set(sub_route.fids)
    features = [feature for feature in site.features if feature.id in feature_ids]
    name = sub_route.route_name.get_text()
    parts = read_parts(features)
    if not name or not parts or len(features) == len(site.features):
        return None
    return replace(
        route,
        source_id=f"{site.lipas_id}{CHILD_ID_SEPARATOR}{sub_route.id}",
        name=name,
        parts=parts,
        lit=read_sub_route_lit(site),
        lit_length_m=None,
        description=join_paragraphs(sub_route.list_paragraphs()),
    )


def convert_route_site(site: Site, municipality_name: str | None) -> list[RouteRecord]:
    parts = read_parts(site.features)
    if not parts:
        raise InvalidRecordError("geometries", "has no line with a length")
    require_line_in_finland("geometries", np.concatenate(parts))
    lit_length_km = site.properties.lit_route_length_km
    route = RouteRecord(
        source_id=str(site.lipas_id),
        name=site.name,
        type=ROUTE_TYPES[site.type_code],
        parts=parts,
        lit=None if lit_length_km is None else lit_length_km > 0,
        lit_length_m=None if lit_length_km is None else round(lit_length_km * 1000),
        description=site.build_description(),
        temporarily_closed=site.status == CLOSED_STATUS,
        municipality_name=municipality_name,
    )
    sub_routes = {
        sub_route.id: convert_sub_route(site, route, sub_route)
        for activity in site.get_published_activities().values()
        for sub_route in activity.routes
    }
    return [route, *filter(None, sub_routes.values())]
