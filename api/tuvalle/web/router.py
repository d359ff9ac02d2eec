from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse, JSONResponse

router = APIRouter(include_in_schema=False)


@router.get("/map-style.json")
async def get_map_style(request: Request) -> JSONResponse:
    return JSONResponse(request.app.state.map_style)


@router.get("/mapbox-logo.svg")
async def get_mapbox_logo() -> FileResponse:
    return FileResponse(Path(__file__).parent / "mapbox-logo.svg")
