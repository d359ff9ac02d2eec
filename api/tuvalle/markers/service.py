from sqlalchemy import select
from sqlalchemy.orm import Session

from tuvalle.markers.schemas import (
    Dataset,
    DatasetProvider,
    DatasetTile,
    MarkerRecords,
    MarkerRecordsQuery,
)
from tuvalle.markers.tiles import TileSet
from tuvalle.places.listing import load_records
from tuvalle.places.models import Place, Provider
from tuvalle.places.schemas import PlaceSummary
from tuvalle.places.service import serialize_places
from tuvalle.routes.models import Route
from tuvalle.routes.schemas import RouteSummary


def describe_dataset(session: Session, tile_set: TileSet) -> Dataset:
    providers = session.scalars(select(Provider).order_by(Provider.name)).all()
    return Dataset(
        version=tile_set.version,
        is_sample=any(provider.is_sample for provider in providers),
        providers=[DatasetProvider.model_validate(provider) for provider in providers],
        tiles=[DatasetTile.model_validate(tile) for tile in tile_set.tiles_by_hash.values()],
    )


def load_marker_records(session: Session, query: MarkerRecordsQuery) -> MarkerRecords:
    places = [place for place in load_records(session, Place, query.place_id) if not place.hidden]
    routes = [route for route in load_records(session, Route, query.route_id) if not route.hidden]
    return MarkerRecords(
        places=serialize_places(session, places, PlaceSummary),
        routes=[RouteSummary.model_validate(route) for route in routes],
    )
