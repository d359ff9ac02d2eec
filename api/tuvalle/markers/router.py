import gzip
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, FastAPI, Path, Query, Request, Response

from tuvalle.dependencies import DatabaseSession, open_transaction
from tuvalle.errors import NotFoundError
from tuvalle.markers import service
from tuvalle.markers.schemas import (
    Dataset,
    MapShapes,
    MapShapesQuery,
    MarkerRecords,
    MarkerRecordsQuery,
)
from tuvalle.markers.shapes import find_shapes
from tuvalle.markers.tiles import TileCache

TILE_MEDIA_TYPE = "application/octet-stream"
TILE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable", "Vary": "Accept-Encoding"}


@asynccontextmanager
async def manage_tile_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.tile_cache = TileCache()
    yield


router = APIRouter(tags=["markers"], lifespan=manage_tile_cache)


@router.get("/dataset")
def get_dataset(session: DatabaseSession, request: Request, response: Response) -> Dataset:
    response.headers["Cache-Control"] = "no-cache"
    return service.describe_dataset(session, request.app.state.tile_cache.refresh_tiles(session))


@router.get(
    "/markers/tiles/{hash}",
    response_class=Response,
    responses={200: {"content": {TILE_MEDIA_TYPE: {}}}},
)
async def get_marker_tile(
    request: Request, hash: Annotated[str, Path(pattern="^[0-9a-f]{16}$")]
) -> Response:
    """Answers 404 once the tile has changed; `GET /dataset` then lists its new hash."""
    cache: TileCache = request.app.state.tile_cache
    tile = cache.tile_set.tiles_by_hash.get(hash)
    if tile is None:
        # Another worker may have announced a version that this one has not built yet.
        async with asynccontextmanager(open_transaction)(
            request, request.app.state.engine
        ) as session:
            tile = (await to_thread.run_sync(cache.refresh_tiles, session)).tiles_by_hash.get(hash)
    if tile is None:
        raise NotFoundError(f"No marker tile has hash {hash}")
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(tile.gzip_body), 200, TILE_HEADERS, TILE_MEDIA_TYPE)
    headers = {**TILE_HEADERS, "Content-Encoding": "gzip"}
    return Response(tile.gzip_body, 200, headers, TILE_MEDIA_TYPE)


@router.get("/markers/records")
def get_marker_records(
    session: DatabaseSession, query: Annotated[MarkerRecordsQuery, Query()]
) -> MarkerRecords:
    """The names and list rows of markers. An id that does not exist is left out."""
    return service.load_marker_records(session, query)


@router.get("/markers/shapes")
def get_map_shapes(
    session: DatabaseSession, query: Annotated[MapShapesQuery, Query()]
) -> MapShapes:
    return find_shapes(session, query.bbox, query.zoom)
