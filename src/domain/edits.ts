import type { Entity, RecordFields } from './records';

type EditOf<E extends Entity> =
  | { type: 'create'; entity: E; id: string; fields: RecordFields<E> }
  | { type: 'update'; entity: E; id: string; fields: Partial<RecordFields<E>> }
  | { type: 'delete'; entity: E; id: string }
  | { type: 'restore'; entity: E; id: string; fields: RecordFields<E>; deletedAt: string };

/**
 * One write to one record. Domain functions return edits and `applyEdits` commits them.
 * A `restore` is produced only by `applyEdits`, as the inverse of a `delete`.
 */
export type RecordEdit = { [E in Entity]: EditOf<E> }[Entity];

export function createRecord<E extends Entity>(
  entity: E,
  id: string,
  fields: RecordFields<E>,
): RecordEdit {
  return { type: 'create', entity, id, fields } as RecordEdit;
}

/** Values in `fields` that are undefined or equal to the current value are ignored. */
export function updateRecord<E extends Entity>(
  entity: E,
  id: string,
  fields: Partial<RecordFields<E>>,
): RecordEdit {
  return { type: 'update', entity, id, fields } as RecordEdit;
}

export function deleteRecord(entity: Entity, id: string): RecordEdit {
  return { type: 'delete', entity, id };
}
