"""What anyone with a link can reach."""

from fastapi import APIRouter, Request, Response, WebSocket
from fastapi.responses import HTMLResponse, JSONResponse
from fastapi.staticfiles import StaticFiles

from tuvalle.dependencies import AppSettings, DatabaseSession
from tuvalle.errors import NotFoundError
from tuvalle.shares.page import find_viewer_directory, render_page
from tuvalle.shares.schemas import ShareView
from tuvalle.shares.service import load_share_views
from tuvalle.shares.stream import stream_share

PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "X-Robots-Tag": "noindex, nofollow",
    # Mapbox checks the origin of a tile request. The path, which holds the token, is not sent.
    "Referrer-Policy": "strict-origin",
    "Content-Security-Policy": (
        "script-src 'self'; worker-src blob:; object-src 'none'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
}

router = APIRouter()


@router.get("/s/{token}", response_model=ShareView, responses={200: {"content": {"text/html": {}}}})
def view_share(
    token: str, request: Request, session: DatabaseSession, settings: AppSettings
) -> Response:
    """The viewer page, or its data with `Accept: application/json`.

    The WebSocket `/s/{token}/live` streams the same data.
    """
    view = load_share_views(session, [token])[token]
    if "application/json" in request.headers.get("Accept", ""):
        return JSONResponse(view.model_dump(mode="json", by_alias=True), headers=PRIVATE_HEADERS)
    has_script = find_viewer_directory(settings) is not None
    page = render_page(view, request.headers.get("Accept-Language", ""), has_script)
    return HTMLResponse(page, headers=PRIVATE_HEADERS)


@router.websocket("/s/{token}/live")
async def watch_share(token: str, websocket: WebSocket) -> None:
    await stream_share(websocket, websocket.app.state.share_broadcaster, token)


@router.get("/viewer/{file_name}", include_in_schema=False)
async def get_viewer_file(file_name: str, request: Request, settings: AppSettings) -> Response:
    directory = find_viewer_directory(settings)
    if directory is None:
        raise NotFoundError("WEB_DIRECTORY does not hold a build of the viewer")
    response = await StaticFiles(directory=directory).get_response(file_name, request.scope)
    # The names carry no version, so a browser revalidates its copy by ETag.
    response.headers["Cache-Control"] = "no-cache"
    return response
