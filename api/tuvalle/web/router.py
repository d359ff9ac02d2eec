from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse, HTMLResponse, JSONResponse
from fastapi.staticfiles import StaticFiles
from sqlalchemy.orm import Session

from tuvalle.dependencies import AppSettings, DatabaseSession
from tuvalle.errors import NotFoundError
from tuvalle.places.models import Place
from tuvalle.places.service import RecordT, get_record
from tuvalle.routes.models import Route
from tuvalle.schemas import RecordIdInput
from tuvalle.settings import Settings
from tuvalle.web.pages import get_build_directory, render_page

router = APIRouter(include_in_schema=False)


@router.get("/map-style.json")
async def get_map_style(request: Request) -> JSONResponse:
    return JSONResponse(request.app.state.map_style)


@router.get("/mapbox-logo.svg")
async def get_mapbox_logo() -> FileResponse:
    return FileResponse(Path(__file__).parent / "mapbox-logo.svg")


@router.get("/")
@router.get("/app/{screen_path:path}")
def get_map_page(settings: AppSettings) -> HTMLResponse:
    """The screens of the web map are under /app, apart from the paths of the API."""
    return render_page(settings)


def render_record_page(
    settings: Settings, session: Session, model: type[RecordT], record_id: int
) -> HTMLResponse:
    try:
        record = get_record(session, model, record_id)
    except NotFoundError:
        return render_page(settings, status=404)
    return render_page(settings, ", ".join(filter(None, [record.name, record.municipality_name])))


@router.get("/p/{id}")
def get_place_page(
    settings: AppSettings, session: DatabaseSession, id: RecordIdInput
) -> HTMLResponse:
    return render_record_page(settings, session, Place, id)


@router.get("/r/{id}")
def get_route_page(
    settings: AppSettings, session: DatabaseSession, id: RecordIdInput
) -> HTMLResponse:
    return render_record_page(settings, session, Route, id)


@router.get("/favicon.ico")
def get_favicon(settings: AppSettings) -> FileResponse:
    return FileResponse(get_build_directory(settings) / "favicon.ico")


@router.get("/_expo/{file_path:path}")
@router.get("/assets/{file_path:path}")
async def get_build_file(settings: AppSettings, request: Request) -> Response:
    files = StaticFiles(directory=get_build_directory(settings))
    response = await files.get_response(files.get_path(request.scope), request.scope)
    # The name of each built file holds its content hash.
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response
