"""Assembles the HTTP API."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, Depends, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from sayso.accounts import router as accounts
from sayso.adapters.bundle import Adapters
from sayso.artwork import router as artwork
from sayso.auth import router as auth
from sayso.auth.dependencies import authenticate_request
from sayso.auth.email_verifier import EmailVerifier
from sayso.catalog import router as catalog
from sayso.catalog.search import router as search
from sayso.core import health
from sayso.core.body_limit import BodyLimitMiddleware
from sayso.core.error_handlers import register_error_handlers
from sayso.core.errors import (
    AccountDeletedError,
    BodyTooLargeError,
    ServiceUnavailableError,
    SessionExpiredError,
    describe_errors,
)
from sayso.core.runtime import Runtime
from sayso.core.settings import Settings
from sayso.imports import router as imports
from sayso.imports.limits import MAX_BACKUP_BYTES
from sayso.live import router as live
from sayso.live.hub import HintHub
from sayso.premium import router as premium
from sayso.sharing import router as sharing
from sayso.sync import router as sync

API_PREFIX = "/api/v1"

PUBLIC_ROUTERS = [
    health.public_router,
    auth.public_router,
    live.public_router,
    catalog.public_router,
]
PRIVATE_ROUTERS = [
    auth.router,
    accounts.router,
    premium.router,
    catalog.router,
    sync.router,
    artwork.router,
    sharing.router,
    imports.router,
]

DEFAULT_MAX_BODY_BYTES = 64 * 1024
# A 5 MiB file and its multipart framing.
LARGE_MAX_BODY_BYTES = 5 * 1024 * 1024 + DEFAULT_MAX_BODY_BYTES
LARGE_BODY_PATHS = ["/sync/push", "/artwork/", "/imports"]


def create_app(
    settings: Settings, adapters: Adapters, email_verifier_type: type[EmailVerifier] = EmailVerifier
) -> FastAPI:
    """Build the API. Raise ConfigurationError when `settings` has no secret key."""
    settings.require_secret_key()
    app = build_routes()
    app.state.runtime = Runtime(settings, adapters)
    app.state.email_verifier = email_verifier_type(app.state.runtime)
    register_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=DEFAULT_MAX_BODY_BYTES,
        max_bytes_by_path_prefix={
            f"{API_PREFIX}/imports/backup": MAX_BACKUP_BYTES + DEFAULT_MAX_BODY_BYTES,
            **{API_PREFIX + path: LARGE_MAX_BODY_BYTES for path in LARGE_BODY_PATHS},
        },
    )
    return app


def build_routes() -> FastAPI:
    """Build an app that has routes but no resources, which is enough to describe the API."""
    app = FastAPI(
        title="Sayso",
        version=version("sayso"),
        lifespan=_manage_resources,
        generate_unique_id_function=_get_operation_id,
        responses=describe_errors(BodyTooLargeError, ServiceUnavailableError),
        openapi_url=f"{API_PREFIX}/openapi.json",
        docs=None,
        # A span would record the query string, which holds search text and coordinates.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    private_router = APIRouter(
        dependencies=[Depends(authenticate_request)],
        responses=describe_errors(SessionExpiredError, AccountDeletedError),
    )
    for router in PRIVATE_ROUTERS:
        private_router.include_router(router)
    # Routes are tried in order, and search is the one that users wait for as they type.
    for router in (search.router, *PUBLIC_ROUTERS, private_router):
        app.include_router(router, prefix=API_PREFIX)
    return app


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    app.state.hint_hub = HintHub(runtime.settings)
    # Full collections would otherwise rescan every imported module in the middle of a request.
    gc.freeze()
    async with app.state.hint_hub.listen():
        yield
    runtime.close()


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
