import Papa from 'papaparse';

import { getSeasons, type Library } from './library';
import { getRecommenders } from './recommenders';
import { COLLECTION_BY_ENTITY, type Item } from './records';

const EXPORT_VERSION = 1;
// Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses cells with a line break, leading spaces or full-width signs.
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Serializes every record with the fields of the sync API, which the server restores. */
export function formatJsonExport(library: Library, exportedAt: Date): string {
  const collections = Object.values(COLLECTION_BY_ENTITY).map((name) => [
    name,
    [...library[name].values()],
  ]);
  return JSON.stringify({
    format: 'sayso',
    version: EXPORT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...Object.fromEntries(collections),
  });
}

// The generic CSV import recognizes these names, so they are not translated.
const CSV_COLUMNS = [
  'Title',
  'Category',
  'Creator',
  'Year',
  'Status',
  'Date finished',
  'Verdict',
  'Recommended by',
  'Reason',
  'Also recommended by',
  'Note',
  'Folder',
  'Seasons finished',
  'Rating',
  'Address',
  'Link',
  'Date added',
] as const;

type CsvRow = Record<(typeof CSV_COLUMNS)[number], string | number | null | undefined>;

function buildCsvRow(library: Library, item: Item): CsvRow {
  const [first, ...others] = getRecommenders(library, item);
  const folder = library.folders.get(item.folderId);
  return {
    Title: item.title,
    Category: item.category,
    Creator: item.creator,
    Year: item.year,
    Status: item.status,
    'Date finished': item.doneAt,
    Verdict: item.verdict,
    'Recommended by': first?.person?.name,
    Reason: first?.reason,
    'Also recommended by': others
      .map(({ person, reason }) => [person?.name, reason].filter(Boolean).join(': '))
      .join('\n'),
    Note: item.note,
    Folder: folder?.isDefault ? null : folder?.name,
    'Seasons finished': getSeasons(library, item.id)
      .filter((season) => season.done)
      .map((season) => `S${season.number}`)
      .join(' '),
    Rating: item.rating,
    Address: item.address,
    Link: item.link,
    'Date added': item.createdAt,
  };
}

/** One row per item, newest first. A cell that could run as a formula gets a leading apostrophe. */
export function formatCsvExport(library: Library): string {
  const rows = [...library.items.values()]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map((item) => buildCsvRow(library, item));
  const options = { escapeFormulae: FORMULA_START, quotes: true };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: [...CSV_COLUMNS], data: rows }, options);
}
