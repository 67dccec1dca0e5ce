"""A lived-in library for the demo account. Its dates are relative to the day it is loaded."""

import csv
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy.orm import Session

from sayso.catalog.matching import MatchQuery, match_entries
from sayso.catalog.schemas import CatalogResult
from sayso.library.ids import derive_season_id
from sayso.library.models import Folder, Goal, Item, RankedList, RecommenderNote, Season
from sayso.library.people import find_or_create_people
from sayso.library.saving import ItemDraft, save_items
from sayso.library.types import Category, Verdict
from sayso.library.writer import LibraryWriter, open_library

ROWS_PATH = Path(__file__).with_suffix(".csv")
PEOPLE_NAMES = ("Sam", "Priya", "Theo", "Mum", "Noor")


class DemoRow(BaseModel):
    category: Category
    title: str
    year: int | None = None
    creator: str | None = None
    address: str | None = None
    recommender: str = ""
    reason: str | None = None
    second_recommender: str = ""
    second_reason: str | None = None
    note: str | None = None
    added_days_ago: int
    done_days_ago: int | None = None
    done_season_count: int = 0
    verdict: Verdict | None = None
    rank: int | None = None


def load_demo_library(session: Session, user_id: UUID) -> None:
    """Fill the library unless it ever had an item. Grant premium and load the catalog first."""
    with open_library(session, user_id) as library:
        if library.find(Item, include_deleted=True):
            return
        rows = _read_rows()
        person_ids = find_or_create_people(library, PEOPLE_NAMES)
        trip_folder = library.create(Folder, uuid4(), name="Lisbon trip", sort_index=6)
        queries = [MatchQuery(r.category, r.title, r.year, r.creator, r.address) for r in rows]
        drafts = [
            _build_draft(library, row, entry, person_ids, trip_folder.id)
            for row, entry in zip(rows, match_entries(session, queries), strict=True)
        ]
        save_items(library, drafts)
        for row, draft in zip(rows, drafts, strict=True):
            _add_item_history(library, row, draft.id, person_ids)

        ranks = {row.rank: draft.id for row, draft in zip(rows, drafts, strict=True) if row.rank}
        ranked_ids = [ranks[rank] for rank in sorted(ranks)]
        library.create(RankedList, uuid4(), name="Recent favorites", item_ids=ranked_ids)
        library.create(
            Goal,
            uuid4(),
            category="book",
            target=12,
            deadline=(library.now + timedelta(days=171)).date(),
            created_at=library.now - timedelta(days=130),
        )


def _read_rows() -> list[DemoRow]:
    with ROWS_PATH.open(encoding="utf-8", newline="") as file:
        return [
            DemoRow.model_validate({column: value for column, value in row.items() if value})
            for row in csv.DictReader(file)
        ]


def _build_draft(
    library: LibraryWriter,
    row: DemoRow,
    entry: CatalogResult | None,
    person_ids: dict[str, UUID],
    place_folder_id: UUID,
) -> ItemDraft:
    done_at = library.now - timedelta(days=row.done_days_ago) if row.done_days_ago else None
    return ItemDraft(
        **row.model_dump(
            include={"category", "title", "year", "creator", "address", "reason", "note", "verdict"}
        ),
        entry=entry,
        recommender_id=person_ids.get(row.recommender),
        status="done" if done_at else "todo",
        done_at=done_at,
        created_at=library.now - timedelta(days=row.added_days_ago),
        folder_id=place_folder_id if row.category == "place" else None,
    )


def _add_item_history(
    library: LibraryWriter, row: DemoRow, item_id: UUID, person_ids: dict[str, UUID]
) -> None:
    season_ids = [derive_season_id(item_id, index + 1) for index in range(row.done_season_count)]
    for season in library.load(Season, season_ids).values():
        library.update(season, done=True)
    if row.second_recommender:
        library.create(
            RecommenderNote,
            uuid4(),
            item_id=item_id,
            person_id=person_ids[row.second_recommender],
            reason=row.second_reason,
            created_at=library.now - timedelta(days=row.added_days_ago // 2),
        )
