"""Builds the marker tiles from the database and keeps the newest set in the worker's memory."""

import threading
from dataclasses import dataclass, field
from functools import reduce
from operator import add
from typing import Any

import numpy as np
from sqlalchemy import ColumnElement, LargeBinary, case, func, literal, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from tuvalle.markers.encoding import (
    ACCESS_TYPE_SHIFT,
    CLOSED_FLAG,
    MARKER_DTYPE,
    MARKER_KINDS,
    NEEDS_KEY_FLAG,
    NO_FLAGS_SHIFT,
    EncodedTile,
    encode_tiles,
)
from tuvalle.markers.models import DatasetVersion
from tuvalle.places.enums import AccessType, Attribute
from tuvalle.places.models import MapRecord, Place
from tuvalle.routes.models import Route


def get_dataset_version(session: Session) -> str:
    return str(session.scalars(select(DatasetVersion.version)).one())


def build_flags(model: type[MapRecord]) -> ColumnElement[int]:
    terms = [case((model.temporarily_closed, CLOSED_FLAG), else_=0)]
    for index, attribute in enumerate(Attribute):
        if column := getattr(model, attribute.column_name, None):
            yes_flag = 1 << index
            terms.append(case((column, yes_flag), (~column, yes_flag << NO_FLAGS_SHIFT), else_=0))
    if model is Place:
        terms.append(case((Place.keys_info != "", NEEDS_KEY_FLAG), else_=0))
        codes = {value: code << ACCESS_TYPE_SHIFT for code, value in enumerate(AccessType, 1)}
        terms.append(case(codes, value=Place.access_type, else_=0))
    return reduce(add, terms)


def read_markers(
    session: Session, model: type[MapRecord], kind_column: InstrumentedAttribute[Any]
) -> bytes:
    """Return rows of `MARKER_DTYPE`. Python objects for 400,000 rows would take 100 MB."""
    kind = case({kind.value: index for index, kind in enumerate(MARKER_KINDS)}, value=kind_column)
    fields: list[ColumnElement[bytes]] = [
        *(func.int4send(value) for value in (model.id, kind, build_flags(model))),
        *(func.float8send(value) for value in (model.lat, model.lon)),
    ]
    row = reduce(lambda left, right: left.op("||")(right), fields)
    rows = func.string_agg(row, literal(b""), type_=LargeBinary)
    return session.scalar(select(rows).where(model.is_visible, kind.is_not(None))) or b""


@dataclass(frozen=True)
class TileSet:
    version: str = ""
    tiles_by_hash: dict[str, EncodedTile] = field(default_factory=dict)


class TileCache:
    """Tiles are a pure function of the data, so every worker derives the same hashes."""

    def __init__(self) -> None:
        self.tile_set = TileSet()
        self.lock = threading.Lock()

    def refresh_tiles(self, session: Session) -> TileSet:
        """Return the tiles of the current version, and rebuild them first if it has changed."""
        with self.lock:
            # The version is read before the rows, so a concurrent change causes another rebuild.
            version = get_dataset_version(session)
            if version != self.tile_set.version:
                rows = read_markers(session, Place, Place.category)
                rows += read_markers(session, Route, Route.type)
                tiles = encode_tiles(np.frombuffer(rows, MARKER_DTYPE))
                self.tile_set = TileSet(version, {tile.hash: tile for tile in tiles})
            return self.tile_set
