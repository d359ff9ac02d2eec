"""The viewer's HTML. It states the position by itself; the script from web/viewer replaces it."""

from datetime import UTC, datetime
from pathlib import Path

from jinja2 import Environment, PackageLoader, StrictUndefined

from tuvalle.settings import Settings
from tuvalle.shares.schemas import ShareView

MESSAGES = {
    "en": {
        "title": "Live location",
        "description": "Follow a shared location on the map. No app needed.",
        "waiting": "Waiting for the first position",
        "ended": "Sharing ended",
    },
    "fi": {
        "title": "Jaettu sijainti",
        "description": "Seuraa jaettua sijaintia kartalla. Sovellusta ei tarvita.",
        "waiting": "Odotetaan ensimmäistä sijaintia",
        "ended": "Jakaminen on päättynyt",
    },
    "sv": {
        "title": "Delad position",
        "description": "Följ en delad position på kartan. Ingen app behövs.",
        "waiting": "Väntar på den första positionen",
        "ended": "Delningen har avslutats",
    },
}

TEMPLATE = Environment(
    loader=PackageLoader("tuvalle.shares"), autoescape=True, undefined=StrictUndefined
).get_template("viewer.html")


def select_language(accept_language: str) -> str:
    """Browsers list languages in order of preference, so the weights are not read."""
    codes = (tag.strip()[:2].lower() for tag in accept_language.split(","))
    return next((code for code in codes if code in MESSAGES), "en")


def find_viewer_directory(settings: Settings) -> Path | None:
    """Return the directory of the viewer's build, or None when the server has none."""
    if settings.web_directory is None:
        return None
    directory = settings.web_directory / "viewer"
    return directory if directory.is_dir() else None


def render_page(view: ShareView, accept_language: str, has_script: bool) -> str:
    language = select_language(accept_language)
    return TEMPLATE.render(
        language=language,
        messages=MESSAGES[language],
        has_script=has_script,
        view=view,
        view_json=view.model_dump_json(by_alias=True),
        recorded_at=view.last_at and f"{view.last_at.astimezone(UTC):%Y-%m-%d %H:%M} UTC",
        server_time_ms=round(datetime.now(UTC).timestamp() * 1000),
    )
