import type { RecordEdit } from '@/domain/edits';
import type { LibraryRecord } from '@/domain/records';

import {
  appendChange,
  getFields,
  getRejectedCreate,
  getVisibleRecord,
  type Change,
  type Entry,
  type FieldValues,
} from './entry';

interface EditContext {
  sequence: number;
  /** Milliseconds since the epoch, corrected to the server's clock. */
  now: number;
}

function isEqualValue(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return first === second;
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

function pickFields(fields: FieldValues, names: readonly string[]): FieldValues {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** An unchanged field must not be sent: it would overwrite another device's edit of that field. */
function getChangedNames(current: FieldValues, fields: FieldValues): string[] {
  const names = Object.keys(fields).filter(
    (name) => fields[name] !== undefined && !isEqualValue(fields[name], current[name]),
  );
  const isStatusChanged = names.includes('status') || names.includes('doneAt');
  return isStatusChanged ? [...new Set([...names, 'status', 'doneAt'])] : names;
}

/** The change is stamped later than `previousAt`, so it wins over the value that the user saw. */
function createChange(
  type: Change['type'],
  fields: FieldValues,
  { sequence, now }: EditContext,
  previousAt?: string,
): Change {
  const time = previousAt ? Math.max(now, Date.parse(previousAt) + 1) : now;
  return { sequence, type, updatedAt: new Date(time).toISOString(), fields, state: 'queued' };
}

function enqueueUpdate(
  entry: Entry,
  record: LibraryRecord,
  fields: FieldValues,
  context: EditContext,
): RecordEdit | null {
  const current = getFields(record);
  const names = getChangedNames(current, fields);
  if (names.length === 0) return null;

  const changedFields = Object.fromEntries(
    names.map((name) => [name, fields[name] === undefined ? current[name] : fields[name]]),
  );
  if (getRejectedCreate(entry)) {
    // The server has no record to update, and the new values may be what makes the create valid.
    entry.changes = [
      createChange('create', { ...current, ...changedFields }, context, record.updatedAt),
    ];
  } else {
    appendChange(entry, createChange('update', changedFields, context, record.updatedAt));
  }
  return { type: 'update', entity: entry.entity, id: entry.id, fields: pickFields(current, names) };
}

function enqueueDelete(entry: Entry, record: LibraryRecord, context: EditContext): RecordEdit {
  const snapshot = { entity: entry.entity, id: entry.id, fields: getFields(record) };
  if (getRejectedCreate(entry)) {
    entry.changes = [];
    return { type: 'create', ...snapshot } as RecordEdit;
  }
  const change = createChange('delete', {}, context, record.updatedAt);
  appendChange(entry, change);
  return { type: 'restore', ...snapshot, deletedAt: change.updatedAt } as RecordEdit;
}

/** Queues `edit` on `entry` and returns its inverse, or null when the edit changes nothing. */
export function enqueueEdit(
  entry: Entry,
  edit: RecordEdit,
  context: EditContext,
): RecordEdit | null {
  const record = getVisibleRecord(entry);
  if (edit.type === 'update') return record && enqueueUpdate(entry, record, edit.fields, context);
  if (edit.type === 'delete') return record && enqueueDelete(entry, record, context);
  if (record) return null;

  const previousAt = edit.type === 'restore' ? edit.deletedAt : entry.changes.at(-1)?.updatedAt;
  appendChange(entry, createChange(edit.type, edit.fields, context, previousAt));
  return { type: 'delete', entity: entry.entity, id: entry.id };
}

/** Queues an update of a merged item. The server combines it with the surviving item's values. */
export function enqueueMergedUpdate(entry: Entry, fields: FieldValues, context: EditContext): void {
  appendChange(entry, createChange('update', fields, context));
}
