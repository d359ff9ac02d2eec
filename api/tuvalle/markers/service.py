from collections.abc import Sequence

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
from tuvalle.places.service import RecordT, serialize_places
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


def load_readable_records(
    session: Session, model: type[RecordT], ids: Sequence[int]
) -> list[RecordT]:
    """Leave out the hidden records, and the duplicates that were merged into one."""
    records = [record for record in load_records(session, model, ids) if not record.hidden]
    target_ids = [record.merged_into_id for record in records if record.merged_into_id]
    hidden_ids = {target.id for target in load_records(session, model, target_ids) if target.hidden}
    return [record for record in records if record.merged_into_id not in hidden_ids]


def load_marker_records(session: Session, query: MarkerRecordsQuery) -> MarkerRecords:
    places = load_readable_records(session, Place, query.place_id)
    routes = load_readable_records(session, Route, query.route_id)
    return MarkerRecords(
        places=serialize_places(session, places, PlaceSummary),
        routes=[RouteSummary.model_validate(route) for route in routes],
    )
