"""Imports the rows of a list: matches them to the catalog and saves them as items."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, partial
from uuid import UUID

from sqlalchemy.orm import Session

from sayso.imports import ledger
from sayso.imports.parsing.rows import compute_row_key
from sayso.imports.parsing.types import ImportRow, ParsedFile
from sayso.imports.plan import PREVIEW_ROW_COUNT, BatchResult
from sayso.imports.row_matching import MatchedRow, match_rows
from sayso.imports.schemas import AdjustedRow, FailedRow, ImportPreview, PreviewRow
from sayso.library.people import find_or_create_people
from sayso.library.saving import ItemDraft, save_items
from sayso.library.writer import LibraryWriter

# A date without a time of day can lie this far ahead of the server's clock and still be today.
_MAX_CLOCK_LEAD = timedelta(days=1)


@dataclass(frozen=True)
class _OtherTitles:
    """The items that the same source identifies differently from the row with `row_key`."""

    row_key: str
    row_key_by_item_id: dict[UUID, str]

    def __contains__(self, item_id: object) -> bool:
        known_key = self.row_key_by_item_id.get(item_id) if isinstance(item_id, UUID) else None
        return known_key not in (None, self.row_key)


class RowPlan:
    def __init__(self, parsed: ParsedFile, imported_at: datetime) -> None:
        self.source = parsed.source
        self.row_count = len(parsed.rows)
        self._parsed = parsed
        self._imported_at = imported_at

    def build_preview(self, session: Session) -> ImportPreview:
        valid_rows = [row for row in self._parsed.rows if row.failure is None]
        first_rows: dict[str, ImportRow] = {}
        for row in valid_rows:
            if len(first_rows) < PREVIEW_ROW_COUNT:
                first_rows.setdefault(compute_row_key(row), row)
        return ImportPreview(
            columns=self._parsed.columns,
            mapping=self._parsed.mapping,
            default_category=self._parsed.default_category,
            date_order=self._parsed.date_order,
            is_finished=self._parsed.is_finished,
            rows=[
                _build_preview_row(match) for match in match_rows(session, [*first_rows.values()])
            ],
            invalid_row_count=self.row_count - len(valid_rows),
            premium_record_count=sum(row.category == "place" for row in valid_rows),
        )

    def write_batch(self, library: LibraryWriter, indexes: range) -> BatchResult:
        result = BatchResult()
        rows = []
        for row in self._parsed.rows[indexes.start : indexes.stop]:
            is_locked = row.category == "place" and not library.is_premium
            if failure := row.failure or ("premium_required" if is_locked else None):
                result.failed_rows.append(
                    FailedRow(number=row.number, title=row.title, reason=failure)
                )
            else:
                rows.append(row)

        row_keys = [compute_row_key(row) for row in rows]
        drafts = self._build_drafts(library, rows, row_keys)
        ledger_entries = {}
        outcomes = zip(rows, row_keys, drafts, save_items(library, drafts), strict=True)
        for row, row_key, draft, saved in outcomes:
            ledger_entries[row_key] = (_get_scheme(row), saved.item_id or draft.id)
            if saved.status != "added":
                result.skipped_count += 1
                continue
            result.added_count += 1
            if draft.entry is None:
                result.unmatched_item_ids.append(draft.id)
            if row.warning:
                result.adjusted_rows.append(
                    AdjustedRow(number=row.number, title=row.title, reason=row.warning)
                )
        ledger.record_rows(library, ledger_entries)
        return result

    def _build_drafts(
        self, library: LibraryWriter, rows: list[ImportRow], row_keys: list[str]
    ) -> list[ItemDraft]:
        imported_items = ledger.find_imported_items(library, row_keys)
        person_ids = find_or_create_people(library, filter(None, (r.recommender for r in rows)))
        get_row_keys = cache(partial(ledger.get_row_keys, library))
        drafts = []
        for match, row_key in zip(match_rows(library.session, rows), row_keys, strict=True):
            draft = self._build_draft(match)
            draft.recommender_id = person_ids.get(match.row.recommender or "")
            draft.duplicate_of = imported_items.get(row_key)
            if scheme := _get_scheme(match.row):
                get_row_keys(scheme)[draft.id] = row_key
                draft.excluded_item_ids = _OtherTitles(row_key, get_row_keys(scheme))
            drafts.append(draft)
        return drafts

    def _build_draft(self, match: MatchedRow) -> ItemDraft:
        row = match.row
        # Rows without a date keep the file's order when sorted newest first.
        fallback_created_at = self._imported_at - timedelta(milliseconds=row.number)
        return ItemDraft(
            category=match.category,
            title=row.title,
            year=row.year,
            creator=row.creator,
            address=row.address,
            lat=row.lat,
            lng=row.lng,
            entry=match.entry,
            external_source="import",
            reason=row.reason,
            note=row.note,
            link=row.link,
            status="done" if row.is_done else "todo",
            done_at=self._limit_to_past(row.done_at),
            verdict=row.verdict,
            created_at=self._limit_to_past(row.added_at) or fallback_created_at,
        )

    def _limit_to_past(self, time: datetime | None) -> datetime | None:
        if time is None or time > self._imported_at + _MAX_CLOCK_LEAD:
            return None
        return min(time, self._imported_at)


def _get_scheme(row: ImportRow) -> str | None:
    return row.source_id.partition(":")[0] if row.source_id else None


def _build_preview_row(match: MatchedRow) -> PreviewRow:
    row, category, entry = match
    return PreviewRow(
        number=row.number,
        title=row.title,
        category=category,
        creator=row.creator,
        year=row.year,
        recommender=row.recommender,
        artwork_url=entry.artwork_url if entry else None,
        is_done=row.is_done,
    )
