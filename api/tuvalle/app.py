"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import Semaphore
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from tuvalle import health
from tuvalle.accounts import router as accounts
from tuvalle.accounts.mailer import Mailer, SmtpMailer
from tuvalle.body_limit import BodyLimitMiddleware
from tuvalle.database import POOL_SIZE, create_database_engine
from tuvalle.directions import router as directions
from tuvalle.errors import ErrorBody, register_error_handlers
from tuvalle.lists import router as lists
from tuvalle.markers import router as markers
from tuvalle.offline_areas import router as offline_areas
from tuvalle.photos import router as photos
from tuvalle.places import router as places
from tuvalle.reports import router as reports
from tuvalle.request_log import RequestLogMiddleware, configure_logging
from tuvalle.reviews import router as reviews
from tuvalle.routes import router as routes
from tuvalle.search import router as search
from tuvalle.settings import Settings
from tuvalle.shares import router as shares
from tuvalle.web import router as web
from tuvalle.web.map_style import MapStyle, build_map_style

ROUTERS: tuple[APIRouter, ...] = (
    health.router,
    markers.router,
    places.router,
    routes.router,
    search.router,
    directions.router,
    accounts.router,
    lists.router,
    reviews.router,
    photos.router,
    reports.router,
    offline_areas.router,
    shares.router,
    web.router,
)


@asynccontextmanager
async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Return the endpoints without settings, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Tuvalle API",
        version="1.1.0",
        lifespan=manage_engine,
        # The interactive documentation pages load their scripts from third-party hosts.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes_by_path_pattern={"/places/[^/]+/photos": photos.MAX_BODY_BYTES},
    )
    app.add_middleware(GZipMiddleware, compresslevel=4)
    # Sessions are bearer tokens, never cookies, so another origin gains no one's credentials.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, mailer: Mailer, map_style: MapStyle | None = None) -> FastAPI:
    """`map_style` replaces Mapbox as the base map of the web map and the share viewer."""
    app = create_api()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.map_style = map_style or build_map_style(settings.mapbox_web_token)
    app.state.engine = create_database_engine(str(settings.database_url))
    app.state.transaction_semaphore = Semaphore(POOL_SIZE)
    return app


def create_production_app() -> FastAPI:
    """The factory that each `tuvalle serve` worker calls."""
    configure_logging()
    settings = Settings()
    app = create_app(settings, SmtpMailer(settings))
    # Garbage collections then skip the imported modules, which would pause a request.
    gc.freeze()
    return app
