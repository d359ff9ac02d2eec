"""The binary format of a marker tile. `app/src/domain/markers/tile.ts` decodes it.

A tile starts with one little-endian uint32 per entry of `MARKER_KINDS`: its number of markers.
Markers are ordered by kind, then y. Four uint32 columns follow: id, x within the tile, y as the
difference from the previous marker of the kind (from the tile's top for the first), and flags. A
column is stored as four planes of one byte per marker, least significant first.
"""

import hashlib
import zlib
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from tuvalle.places.enums import MAP_CATEGORIES, Category
from tuvalle.routes.enums import RouteType

TILE_ZOOM = 7
# Positions are Web Mercator integers of this many bits: steps of 1.2 m in southern Finland.
POSITION_BITS = 24
TILE_POSITION_BITS = POSITION_BITS - TILE_ZOOM

MARKER_KINDS: list[Category | RouteType] = [*MAP_CATEGORIES, *RouteType]

# Bit N of the flags is "yes" for the Nth `Attribute`, and bit NO_FLAGS_SHIFT + N is "no".
NO_FLAGS_SHIFT = 8
CLOSED_FLAG = 1 << 16
NEEDS_KEY_FLAG = 1 << 17
# 0 is not known; otherwise 1 + the index in `AccessType`.
ACCESS_TYPE_SHIFT = 18

# A row as PostgreSQL's `int4send` and `float8send` write it.
MARKER_DTYPE = np.dtype(
    [("id", ">u4"), ("kind", ">u4"), ("flags", ">u4"), ("lat", ">f8"), ("lon", ">f8")]
)
GZIP_WINDOW_BITS = 31


@dataclass(frozen=True)
class EncodedTile:
    x: int
    y: int
    hash: str
    gzip_body: bytes


def project_positions(markers: NDArray[np.void]) -> NDArray[np.int64]:
    """Return a row of x and a row of y."""
    world_x = markers["lon"] / 360 + 0.5
    world_y = 0.5 - np.arctanh(np.sin(np.radians(markers["lat"]))) / (2 * np.pi)
    world_size = 1 << POSITION_BITS
    positions = np.rint(np.stack([world_x, world_y]) * world_size).clip(0, world_size - 1)
    return np.asarray(positions, dtype=np.int64)


def compress_sections(sections: list[bytes]) -> bytes:
    """Return one gzip stream in which each section has a Huffman table of its own."""
    compressor = zlib.compressobj(level=9, wbits=GZIP_WINDOW_BITS)
    blocks = [compressor.compress(section) + compressor.flush(zlib.Z_BLOCK) for section in sections]
    return b"".join(blocks) + compressor.flush()


def encode_tile(markers: NDArray[np.void], positions: NDArray[np.int64]) -> EncodedTile:
    """`markers` lie in one tile and are ordered by kind, then y."""
    tile_x, tile_y = (positions[:, 0] >> TILE_POSITION_BITS).tolist()
    x, y = positions & ((1 << TILE_POSITION_BITS) - 1)
    kinds = markers["kind"].astype(np.int64)
    is_first_of_kind = np.diff(kinds, prepend=-1) != 0
    y_deltas = np.where(is_first_of_kind, y, np.diff(y, prepend=0))

    sections = [np.bincount(kinds, minlength=len(MARKER_KINDS)).astype("<u4").tobytes()]
    for column in (markers["id"], x, y_deltas, markers["flags"]):
        planes = column.astype("<u4").view(np.uint8).reshape(-1, 4).T
        sections.extend(plane.tobytes() for plane in planes)
    content_hash = hashlib.sha256(bytes([tile_x, tile_y]) + b"".join(sections)).hexdigest()[:16]
    return EncodedTile(tile_x, tile_y, content_hash, compress_sections(sections))


def encode_tiles(markers: NDArray[np.void]) -> list[EncodedTile]:
    """Return the tiles of `markers`, an array of `MARKER_DTYPE` in any order."""
    if len(markers) == 0:
        return []
    positions = project_positions(markers)
    tile_x, tile_y = positions >> TILE_POSITION_BITS
    tile_indexes = (tile_y << TILE_ZOOM) + tile_x
    order = np.lexsort((markers["id"], positions[1], markers["kind"], tile_indexes))
    tile_starts = np.flatnonzero(np.diff(tile_indexes[order])) + 1
    return [encode_tile(markers[rows], positions[:, rows]) for rows in np.split(order, tile_starts)]
