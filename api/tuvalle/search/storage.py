"""Writes locations and their spellings."""

from collections.abc import Sequence
from dataclasses import dataclass
from os.path import commonprefix

from sqlalchemy import Connection, delete, text

from tuvalle.importers.staging import copy_rows
from tuvalle.search.enums import LocationKind
from tuvalle.search.inflection import generate_name_forms
from tuvalle.search.models import Location, LocationSpelling
from tuvalle.search.municipalities import load_region_codes
from tuvalle.search.text import fold_text

KIND_RANKS = {kind: index for index, kind in enumerate(LocationKind)}


@dataclass(frozen=True, slots=True)
class LocationRecord:
    kind: LocationKind
    name: str
    lat: float
    lon: float
    swedish_name: str | None = None
    other_names: Sequence[str] = ()
    municipality_name: str | None = None
    region_code: int | None = None

    def get_spellings(self) -> set[str]:
        names = (self.name, self.swedish_name or "", *self.other_names)
        return {fold_text(name) for name in names} - {""}


def replace_locations(
    connection: Connection, records: Sequence[LocationRecord], *, is_bundled: bool
) -> None:
    """Replace either the bundled or the imported locations with `records`."""
    sign = -1 if is_bundled else 1
    rank_offset = 0 if is_bundled else len(KIND_RANKS)
    records_by_id = {sign * number: record for number, record in enumerate(records, start=1)}

    # Serializes concurrent writers, which would otherwise insert the same ids. Reads continue.
    connection.execute(text("LOCK TABLE locations IN EXCLUSIVE MODE"))
    for column in (Location.id, LocationSpelling.location_id):
        connection.execute(delete(column.class_).where(column < 0 if is_bundled else column > 0))
    copy_rows(
        connection,
        "locations",
        Location.__table__.columns.keys(),
        (
            (
                location_id,
                record.kind.value,
                record.name,
                record.swedish_name,
                record.municipality_name,
                record.region_code or load_region_codes().get(record.municipality_name or ""),
                record.lat,
                record.lon,
                rank_offset + KIND_RANKS[record.kind],
            )
            for location_id, record in records_by_id.items()
        ),
    )
    copy_rows(
        connection,
        "location_spellings",
        ("spelling", "location_id", "stem"),
        (
            (spelling, location_id, commonprefix(list(generate_name_forms(spelling))))
            for location_id, record in records_by_id.items()
            for spelling in record.get_spellings()
        ),
    )
    connection.execute(text("ANALYZE locations, location_spellings"))
