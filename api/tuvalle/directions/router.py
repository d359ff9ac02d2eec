from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query, Request, Response

from tuvalle.coordinates import Position, parse_position
from tuvalle.directions.schemas import Directions, Refusal
from tuvalle.directions.snapping import MAX_OFF_ROAD_DISTANCE_M
from tuvalle.directions.worker import DirectionsWorker
from tuvalle.errors import ApiError
from tuvalle.rate_limits.service import RateLimit, RequestRateLimiter

DIRECTIONS_LIMIT = RateLimit("directions", max_requests=120, window=timedelta(minutes=1))
FAR_FROM_ROAD = f"no reachable road is within {MAX_OFF_ROAD_DISTANCE_M // 1000} km"
REFUSAL_RESPONSES = {
    Refusal.NO_ROAD_GRAPH: (
        HTTPStatus.SERVICE_UNAVAILABLE,
        "No road graph is loaded. Run `tuvalle import roads PATH`",
    ),
    Refusal.ORIGIN_FAR_FROM_ROAD: (HTTPStatus.UNPROCESSABLE_ENTITY, f"from: {FAR_FROM_ROAD}"),
    Refusal.DESTINATION_FAR_FROM_ROAD: (HTTPStatus.UNPROCESSABLE_ENTITY, f"to: {FAR_FROM_ROAD}"),
}


@asynccontextmanager
async def manage_worker(app: FastAPI) -> AsyncIterator[None]:
    app.state.directions_worker = DirectionsWorker(str(app.state.settings.database_url))
    yield
    app.state.directions_worker.stop()


router = APIRouter(tags=["directions"], lifespan=manage_worker)


def limit_rate(limiter: RequestRateLimiter) -> None:
    limiter.count_client_request(DIRECTIONS_LIMIT)


def parse_endpoint(parameter: str, text: str) -> Position:
    try:
        return parse_position(text)
    except ValueError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_coordinates", f"{parameter}: {error}"
        ) from None


@router.get("/directions", response_model=Directions, dependencies=[Depends(limit_rate)])
async def get_directions(
    request: Request,
    origin: Annotated[str, Query(alias="from", description="lat,lon")],
    destination: Annotated[str, Query(alias="to", description="lat,lon of the place itself")],
) -> Response:
    worker: DirectionsWorker = request.app.state.directions_worker
    result = await worker.plan_trip(
        parse_endpoint("from", origin), parse_endpoint("to", destination)
    )
    if isinstance(result, Refusal):
        status, message = REFUSAL_RESPONSES[result]
        raise ApiError(status, result.value, message)
    # The address holds the user's position, so no cache may keep it.
    return Response(result, media_type="application/json", headers={"Cache-Control": "no-store"})
