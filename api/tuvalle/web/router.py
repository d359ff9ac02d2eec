from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse

router = APIRouter(include_in_schema=False)


@router.get("/map-style.json")
async def get_map_style(request: Request) -> JSONResponse:
    return JSONResponse(request.app.state.map_style)
