import { getSeasonId } from './derived-ids';
import { createRecord, deleteRecord, updateRecord, type RecordEdit } from './edits';
import { getSeasons, type Library } from './library';
import { LIMITS } from './limits';
import type { Item } from './records';

/** Creates the seasons numbered `firstNumber` to `lastNumber` inclusive. */
export function createSeasons(
  itemId: string,
  firstNumber: number,
  lastNumber: number,
  done: boolean,
): RecordEdit[] {
  const edits: RecordEdit[] = [];
  for (let number = firstNumber; number <= Math.min(lastNumber, LIMITS.seasons); number++) {
    const fields = { itemId, number, done, addedAfterFinish: false };
    edits.push(createRecord('season', getSeasonId(itemId, number), fields));
  }
  return edits;
}

function setStatus(item: Item, isDone: boolean, doneAt: string): RecordEdit[] {
  if (isDone === (item.status === 'done')) return [];
  return [
    updateRecord(
      'item',
      item.id,
      isDone ? { status: 'done', doneAt } : { status: 'todo', doneAt: null },
    ),
  ];
}

/** Checks or unchecks an item and all of its seasons. */
export function setItemDone(
  library: Library,
  item: Item,
  isDone: boolean,
  now = new Date(),
): RecordEdit[] {
  const seasonEdits = getSeasons(library, item.id)
    .filter((season) => season.done !== isDone)
    .map((season) => updateRecord('season', season.id, { done: isDone }));
  return [...setStatus(item, isDone, now.toISOString()), ...seasonEdits];
}

/** Checks or unchecks one season. The show is done exactly when all of its seasons are. */
export function setSeasonDone(
  library: Library,
  item: Item,
  seasonNumber: number,
  done: boolean,
  now = new Date(),
): RecordEdit[] {
  const isShowDone = getSeasons(library, item.id).every((season) =>
    season.number === seasonNumber ? done : season.done,
  );
  return [
    updateRecord('season', getSeasonId(item.id, seasonNumber), { done }),
    ...setStatus(item, isShowDone, now.toISOString()),
  ];
}

/**
 * Adds or removes trailing seasons. The first seasons of a finished show are created done; a later
 * season is created unchecked and reopens the show.
 */
export function setSeasonCount(
  library: Library,
  item: Item,
  seasonCount: number,
  now = new Date(),
): RecordEdit[] {
  const seasons = getSeasons(library, item.id);
  const keptSeasons = seasons.filter((season) => season.number <= seasonCount);
  const areAddedDone = seasons.length === 0 && item.status === 'done';
  const additions = createSeasons(
    item.id,
    (seasons.at(-1)?.number ?? 0) + 1,
    seasonCount,
    areAddedDone,
  );
  // A tombstone keeps its fields and the id is derived, so `done` is reset for a later re-creation.
  const removals = seasons
    .slice(keptSeasons.length)
    .flatMap(({ id }) => [updateRecord('season', id, { done: false }), deleteRecord('season', id)]);
  if (seasonCount === 0) return removals;

  const isShowDone =
    additions.length > 0 ? areAddedDone : keptSeasons.every((season) => season.done);
  return [...additions, ...removals, ...setStatus(item, isShowDone, now.toISOString())];
}

/**
 * Restores the season rule after edits from several devices have been combined. A season that was
 * released after the show was finished does not reopen it.
 */
export function reconcileSeasons(library: Library): RecordEdit[] {
  const edits: RecordEdit[] = [];
  for (const [itemId, seasons] of library.seasonsByItemId) {
    const item = library.items.get(itemId);
    if (!item) continue;
    const isShowDone = item.status === 'done';
    const isEveryDone = seasons.every(
      (season) => season.done || (isShowDone && season.addedAfterFinish),
    );
    if (isEveryDone === isShowDone) continue;

    const lastEditedAt = seasons
      .map(({ updatedAt }) => updatedAt)
      .reduce((a, b) => (a > b ? a : b));
    edits.push(...setStatus(item, isEveryDone, lastEditedAt));
  }
  return edits;
}
