import type { RecordEdit } from '@/domain/edits';
import type { Entity, LibraryRecord } from '@/domain/records';

export type FieldValues = Readonly<Record<string, unknown>>;

/** A local edit that the server's copy of the record is not yet known to contain. */
export interface Change {
  /** Increases with each edit on this device and orders the push. */
  sequence: number;
  type: RecordEdit['type'];
  updatedAt: string;
  fields: FieldValues;
  /** An acknowledged change is kept until a complete pull has delivered its effect. */
  state: 'queued' | 'acknowledged' | 'rejected';
  rejectionCode?: string;
}

/** The unit of storage: a record and its pending changes are always written together. */
export interface Entry {
  readonly entity: Entity;
  readonly id: string;
  /** The record as last pulled. Only a pull assigns it, which is why devices converge. */
  confirmed: LibraryRecord | null;
  changes: Change[];
}

export function getFields({ id, updatedAt, ...fields }: LibraryRecord): FieldValues {
  return fields;
}

function replayChanges({ id, confirmed, changes }: Entry): LibraryRecord | null {
  let record = confirmed;
  for (const { type, fields, updatedAt } of changes) {
    if (type === 'create' || type === 'restore')
      record ??= { ...fields, id, updatedAt } as LibraryRecord;
    // `updatedAt` never decreases, because the next edit is stamped later than it.
    record &&= {
      ...record,
      ...(type === 'update' && fields),
      updatedAt: updatedAt > record.updatedAt ? updatedAt : record.updatedAt,
    };
  }
  return record;
}

function isDeleted(changes: readonly Change[]): boolean {
  return changes.findLast((change) => change.type !== 'update')?.type === 'delete';
}

/** Returns the record that the user sees: the confirmed record with every change applied. */
export function getVisibleRecord(entry: Entry): LibraryRecord | null {
  if (entry.changes.length === 0) return entry.confirmed;
  return isDeleted(entry.changes) ? null : replayChanges(entry);
}

/** Identifies what the user edited. A season or recommender note counts as part of its item. */
export function getSubject(entry: Entry): { entity: Entity; id: string } {
  const isChild = entry.entity === 'season' || entry.entity === 'recommenderNote';
  const record = isChild ? replayChanges(entry) : null;
  return record && 'itemId' in record
    ? { entity: 'item', id: record.itemId }
    : { entity: entry.entity, id: entry.id };
}

/** Returns the create that the server rejected, if the record exists only on this device. */
export function getRejectedCreate(entry: Entry): Change | undefined {
  if (entry.confirmed) return undefined;
  return entry.changes.find((change) => change.type === 'create' && change.state === 'rejected');
}

/** Appends `change`, and removes the values that it overwrites from earlier updates. */
export function appendChange(entry: Entry, change: Change): void {
  const earlierChanges = entry.changes.flatMap((earlier) => {
    if (change.type !== 'update' || earlier.type !== 'update') return [earlier];
    const fields = Object.entries(earlier.fields).filter(([name]) => !(name in change.fields));
    return fields.length > 0 ? [{ ...earlier, fields: Object.fromEntries(fields) }] : [];
  });
  entry.changes = [...earlierChanges, change];
}

/** Call only after a complete pull that started after the changes were acknowledged. */
export function removeAcknowledgedChanges(entry: Entry): void {
  const isDeletionSettled =
    isDeleted(entry.changes) && entry.changes.at(-1)?.state === 'acknowledged';
  // A rejected create that outlived the record's deletion would make the record reappear.
  entry.changes = isDeletionSettled
    ? []
    : entry.changes.filter((change) => change.state !== 'acknowledged');
}

/** A record that the server does not have, as after a restore from a backup, is sent whole. */
export function requeueRejectedChanges(entry: Entry): void {
  const record = getVisibleRecord(entry);
  entry.changes = entry.changes.map(({ rejectionCode, ...change }) => {
    if (change.state !== 'rejected') return change;
    const isMissing = record && rejectionCode === 'record_not_found';
    return {
      ...change,
      state: 'queued',
      ...(isMissing && { type: 'create', fields: getFields(record) }),
    };
  });
}

export function removeRejectedChanges(entry: Entry): void {
  entry.changes = entry.changes.filter((change) => change.state !== 'rejected');
}
