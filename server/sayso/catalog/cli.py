"""The `sayso catalog` commands."""

import asyncio
import gc
import sys
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from sayso.catalog.artwork.download import Downloader, create_transport, resolve_host
from sayso.catalog.artwork.fetching import fetch_artwork, forget_failures
from sayso.catalog.loading.pipeline import load_catalog
from sayso.catalog.loading.report import DumpFormatError, LoadReport
from sayso.catalog.readers.formats import DumpFormat
from sayso.core.runtime import open_runtime
from sayso.library.refresh import refresh_libraries

cli = typer.Typer(help="Load and maintain the catalog.", no_args_is_help=True)


@cli.command("load")
def load_dump(
    paths: Annotated[list[Path], typer.Argument(exists=True, help="Files or directories.")],
    dump_format: Annotated[
        DumpFormat, typer.Option("--format", help="The source of the files.")
    ] = DumpFormat.JSONL,
) -> None:
    """Add or update entries from downloaded files, then update the items that users saved."""
    _configure_interpreter()
    with open_runtime() as runtime:
        try:
            with _create_progress() as progress:
                report = load_catalog(runtime, paths, dump_format, progress)
        except DumpFormatError as error:
            typer.echo(f"Nothing was loaded: {error}", err=True)
            raise typer.Exit(1) from None
        _print_load_report(report)
        refresh_libraries(runtime)


@cli.command("fetch-artwork")
def fetch_catalog_artwork(
    limit: Annotated[
        int, typer.Option(min=0, help="How many of the best-known entries should have artwork.")
    ] = 10_000,
    rate: Annotated[float, typer.Option(min=0.01, help="Downloads per second, at most.")] = 2,
    retry_failed: Annotated[bool, typer.Option(help="Try failed addresses again.")] = False,
) -> None:
    """Copy the artwork of saved and best-known entries, then update the items that users saved."""
    downloader = Downloader(create_transport(), resolve_host)
    with open_runtime() as runtime:
        if retry_failed:
            forget_failures(runtime)
        with _create_progress() as progress:
            report = asyncio.run(
                fetch_artwork(
                    runtime,
                    downloader,
                    popular_count=limit,
                    downloads_per_second=rate,
                    progress=progress,
                )
            )
        typer.echo(
            f"Stored {report.stored_count}, failed {report.failed_count}, "
            f"postponed {report.postponed_count}."
        )
        refresh_libraries(runtime)


def _configure_interpreter() -> None:
    """Tune the process for a load, whose threads allocate millions of short-lived objects."""
    gc.freeze()
    # Above the object count of the batches in progress, which reference counting frees anyway.
    gc.set_threshold(50_000)
    # A writer that PostgreSQL has answered waits this long for the GIL. The default is 5 ms.
    sys.setswitchinterval(0.001)


def _create_progress() -> Progress:
    return Progress(console=Console(stderr=True), transient=True)


def _print_load_report(report: LoadReport) -> None:
    for example in report.rejection_examples:
        typer.echo(f"Rejected {example}", err=True)
    typer.echo(
        f"Added {report.added_count}, updated {report.updated_count}, "
        f"unchanged {report.unchanged_count}, unmatched {report.unmatched_count}, "
        f"rejected {report.rejected_count}."
    )
