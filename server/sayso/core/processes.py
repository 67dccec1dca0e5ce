"""Starts the API server and the worker with the options that Sayso needs."""

import gc
from typing import Literal

import uvicorn
from celery import Celery

# Longer than the idle timeout of common proxies, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
# uvicorn's default of 5 s kills a process that is still importing on a busy machine.
PROCESS_HEALTH_CHECK_SECONDS = 30
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def run_api_server(
    app_path: str, *, host: str, port: int, process_count: int = 1, log_requests: bool = True
) -> None:
    uvicorn.run(
        app_path,
        host=host,
        port=port,
        workers=process_count,
        access_log=log_requests,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=PROCESS_HEALTH_CHECK_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression state would double the memory of an idle connection.
        ws_per_message_deflate=False,
    )


def run_celery_worker(
    celery: Celery, *, pool: Literal["prefork", "threads"], concurrency: int
) -> None:
    """Every worker also schedules the periodic jobs, which are safe to run more than once."""
    # Full collections would otherwise rescan every imported module during a job.
    gc.freeze()
    celery.worker_main(
        [
            "--quiet",
            "worker",
            f"--pool={pool}",
            f"--concurrency={concurrency}",
            "--loglevel=WARNING",
            "--beat",
            "--scheduler=celery.beat:Scheduler",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )
