"""Copies the artwork of saved and popular entries into the server's own storage."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from rich.progress import Progress
from sqlalchemy import Text, cast, delete, exists, select, update
from sqlalchemy.orm import Session

from sayso.catalog.artwork.download import Downloader, TemporaryDownloadError
from sayso.catalog.artwork.images import ArtworkError, store_artwork
from sayso.catalog.models import CatalogArtworkFailure, CatalogEntry
from sayso.core.runtime import Runtime
from sayso.library.models import Item


@dataclass
class FetchReport:
    stored_count: int = 0
    failed_count: int = 0
    """Addresses that later runs skip."""
    postponed_count: int = 0
    """Addresses that the next run tries again."""


async def fetch_artwork(
    runtime: Runtime,
    downloader: Downloader,
    *,
    popular_count: int,
    downloads_per_second: float,
    progress: Progress | None = None,
) -> FetchReport:
    """Fetch what is missing for saved entries and the `popular_count` best-known ones.

    Each result is committed at once, so an interrupted run resumes where it stopped.
    """
    with runtime.transaction() as session:
        missing = _list_missing_artwork(session, popular_count)
    report = FetchReport()
    progress = progress or Progress(disable=True)
    for entry_id, url in progress.track(missing, description="Fetching artwork"):
        interval = asyncio.create_task(asyncio.sleep(1 / downloads_per_second))
        try:
            content = await downloader.download_image(url)
            name = await store_artwork(runtime.adapters.files, content)
        except TemporaryDownloadError:
            report.postponed_count += 1
        except ArtworkError:
            with runtime.transaction() as session:
                session.merge(CatalogArtworkFailure(entry_id=entry_id, artwork_url=url))
            report.failed_count += 1
        else:
            with runtime.transaction() as session:
                session.execute(
                    update(CatalogEntry).filter_by(id=entry_id).values(artwork_name=name)
                )
            report.stored_count += 1
        await interval
    return report


def forget_failures(runtime: Runtime) -> None:
    with runtime.transaction() as session:
        session.execute(delete(CatalogArtworkFailure))


def _list_missing_artwork(session: Session, popular_count: int) -> list[tuple[UUID, str]]:
    """Return (entry id, artwork address), saved entries first and then by popularity."""
    popularity = CatalogEntry.popularity.desc().nulls_last()
    has_url = CatalogEntry.artwork_url.is_not(None)
    has_failed = exists().where(
        CatalogArtworkFailure.entry_id == CatalogEntry.id,
        CatalogArtworkFailure.artwork_url == CatalogEntry.artwork_url,
    )
    missing = (
        select(CatalogEntry.id, CatalogEntry.artwork_url)
        .where(has_url, CatalogEntry.artwork_name.is_(None), ~has_failed)
        .order_by(popularity)
    )
    saved_ids = select(Item.external_id).where(~Item.is_deleted)
    popular_ids = (
        select(CatalogEntry.id)
        .where(has_url)
        .order_by(popularity, CatalogEntry.id)
        .limit(popular_count)
    )
    rows = [
        *session.execute(missing.where(cast(CatalogEntry.id, Text).in_(saved_ids))),
        *session.execute(missing.where(CatalogEntry.id.in_(popular_ids))),
    ]
    return list(dict.fromkeys((row.id, row.artwork_url) for row in rows))
