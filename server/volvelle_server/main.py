"""Assembles the ASGI application and its uvicorn configuration."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from importlib.metadata import version

import uvicorn
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from volvelle_server.apps.accounts.router import router as accounts_router
from volvelle_server.apps.health.router import router as health_router
from volvelle_server.apps.live_updates.router import router as live_updates_router
from volvelle_server.apps.live_updates.service import NoticeRelay
from volvelle_server.apps.media.router import lookup_router as media_lookup_router
from volvelle_server.apps.media.router import router as media_router
from volvelle_server.apps.media.storage import PhotoStorage
from volvelle_server.apps.purge.service import schedule_purge
from volvelle_server.apps.sync.router import router as sync_router
from volvelle_server.config.database import Database
from volvelle_server.config.errors import register_error_handlers
from volvelle_server.config.settings import Settings

ROUTERS = (
    health_router,
    accounts_router,
    sync_router,
    media_lookup_router,
    media_router,
    live_updates_router,
)
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than the idle timeout of clients and proxies, which then close a connection first.
KEEP_ALIVE_TIMEOUT_SECONDS = 125
SHUTDOWN_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def manage_resources(
    settings: Settings, _application: FastAPI
) -> AsyncIterator[dict[str, object]]:
    """Yield the state that requests share, and release it at shutdown."""
    database = Database(settings.database_url, pool_size=settings.database_pool_size)
    storage = PhotoStorage(settings.media_directory)
    storage.create_directories()
    relay = NoticeRelay(settings.database_url)
    # A page of records allocates enough to trigger full collections; keep the modules out of them.
    gc.freeze()
    try:
        async with relay.run_listener(), schedule_purge(database, storage):
            yield {"settings": settings, "database": database, "storage": storage, "relay": relay}
    finally:
        await database.close()


def create_application(settings: Settings | None) -> FastAPI:
    """Create the API. Without `settings`, it can only generate its OpenAPI document."""
    application = FastAPI(
        title="Volvelle sync API",
        version=version("volvelle-server"),
        lifespan=partial(manage_resources, settings) if settings else None,
        # The interactive documentation pages load scripts from a CDN.
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    register_error_handlers(application)
    for router in ROUTERS:
        application.include_router(router)
    return application


def create_server(application: ASGIApp, settings: Settings) -> uvicorn.Server:
    return uvicorn.Server(
        uvicorn.Config(
            application,
            host=settings.api_host,
            port=settings.api_port,
            lifespan="on",
            log_config=None,
            access_log=False,
            server_header=False,
            ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
            ws_per_message_deflate=False,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
    )
