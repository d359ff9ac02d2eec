"""The development server: the real API with a printing mailer, test logins and a local base map."""

import logging
import os
from pathlib import Path

import structlog
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from dev.logins import PrintingMailer, install_test_logins
from dev.map_style import build_local_map_style
from tuvalle.app import create_app
from tuvalle.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).parent.parent
DEFAULT_ENVIRONMENT = {
    "JWT_SECRET": "development-secret-that-protects-nothing",
    "MEDIA_DIRECTORY": str(REPOSITORY_DIRECTORY / "build/media"),
    "WEB_DIRECTORY": str(REPOSITORY_DIRECTORY / "web/dist"),
    "SMTP_HOST": "127.0.0.1",
    "SMTP_FROM": "Tuvalle <no-reply@tuvalle.example>",
}


def create_development_app() -> FastAPI:
    """Needs DATABASE_URL and PUBLIC_URL in the environment."""
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    # A line for each request would bury the sign-in codes and the bundlers' errors.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    settings = Settings()
    local_style = build_local_map_style(settings.build_public_url("/dev/basemap"))
    app = create_app(settings, PrintingMailer(), None if settings.mapbox_web_token else local_style)
    app.mount("/dev/basemap", StaticFiles(directory=REPOSITORY_DIRECTORY / "dev/basemap"))
    install_test_logins(app)
    return app
