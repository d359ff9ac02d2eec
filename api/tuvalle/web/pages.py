"""The web map's HTML page, with a title for link previews."""

from html import escape
from pathlib import Path

from fastapi.responses import HTMLResponse

from tuvalle.errors import NotFoundError
from tuvalle.settings import Settings

PRODUCT_NAME = "Tuvalle"
BUILT_TITLE = f"<title>{PRODUCT_NAME}</title>"
PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    # Mapbox checks the origin of a restricted token, and needs nothing more of the address.
    "Referrer-Policy": "strict-origin",
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "script-src 'self'; worker-src blob:; object-src 'none'",
}


def get_build_directory(settings: Settings) -> Path:
    if settings.web_directory is None or not (settings.web_directory / "map/index.html").is_file():
        raise NotFoundError("WEB_DIRECTORY does not hold the output of `npm run build:web`")
    return settings.web_directory / "map"


def render_page(settings: Settings, subject: str | None = None, status: int = 200) -> HTMLResponse:
    title = escape(f"{subject} – {PRODUCT_NAME}" if subject else PRODUCT_NAME)
    head = f'<title>{title}</title><meta property="og:title" content="{title}">'
    page = (get_build_directory(settings) / "index.html").read_text(encoding="utf-8")
    return HTMLResponse(page.replace(BUILT_TITLE, head), status, PAGE_HEADERS)
