"""Builds the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from vitrine.accounts import router as accounts
from vitrine.catalog import router as catalog
from vitrine.catalog.cover_art import router as cover_art
from vitrine.collection import router as collection
from vitrine.context import open_context
from vitrine.core.logs import configure_logging
from vitrine.core.schemas import ErrorResponse
from vitrine.core.settings import ServerSettings
from vitrine.gateways import Gateways, create_gateways
from vitrine.imports import router as imports
from vitrine.listings import router as listings
from vitrine.media import router as media
from vitrine.messages import router as messages
from vitrine.moderation import router as moderation
from vitrine.notifications import router as notifications
from vitrine.orders import router as orders
from vitrine.progress import router as progress
from vitrine.scans import router as scans
from vitrine.valuation import router as valuation
from vitrine.web import health, icon
from vitrine.web.body_limit import BodyLimitMiddleware
from vitrine.web.cache_control import NoStoreMiddleware
from vitrine.web.error_handlers import add_error_handlers
from vitrine.web.request_log import RequestLogMiddleware
from vitrine.wishlist import router as wishlist

ROUTERS: list[APIRouter] = [
    health.router,
    icon.router,
    accounts.router,
    catalog.router,
    collection.router,
    cover_art.router,
    imports.router,
    listings.router,
    media.router,
    messages.router,
    moderation.router,
    notifications.router,
    orders.router,
    progress.router,
    scans.router,
    valuation.router,
    wishlist.router,
]


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with open_context(app.state.settings, app.state.gateways) as app.state.context:
        yield


def create_app(settings: ServerSettings, gateways: Gateways) -> FastAPI:
    app = FastAPI(
        title="Vitrine",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.settings = settings
    app.state.gateways = gateways
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ServerSettings()
    app = create_app(settings, create_gateways(settings))
    # Modules and routes are never freed; a large request would otherwise rescan them many times.
    gc.freeze()
    # At the default of 700, collections take a third of the CPU time of a 10,000-row import.
    gc.set_threshold(20_000)
    return app
