import type { User } from '@/api/account';
import type { PullPage, PushChange, PushResult } from '@/api/sync';
import { CATEGORIES } from '@/domain/categories';
import { getDefaultFolderId } from '@/domain/derived-ids';
import { createRecord, type RecordEdit } from '@/domain/edits';
import { ITEM_DEFAULTS } from '@/domain/items';
import type { Entity, LibraryRecord, RecordByEntity } from '@/domain/records';
import type { HintType } from '@/sync/live-connection';
import { createEmitter } from '@dev/fakes/emitter';

interface Row {
  entity: Entity;
  record: LibraryRecord;
  isDeleted: boolean;
  version: number;
}

const DEFAULT_FOLDER_NAMES = {
  movie: 'Movies',
  tv: 'TV',
  book: 'Books',
  music: 'Music',
  podcast: 'Podcasts',
  place: 'Places',
};

/** The values of the fields that a create omits. */
const DEFAULTS: { [E in Entity]: Partial<RecordByEntity[E]> } = {
  item: ITEM_DEFAULTS,
  season: { done: false, addedAfterFinish: false },
  recommenderNote: { personId: null, reason: null },
  person: { connectionUserId: null },
  folder: { isDefault: false, category: null },
  goal: { category: null },
  rankedList: {},
};

/** One account's user and records. The last change to arrive wins; nothing is validated. */
export class ServerAccount {
  user: User;
  readonly hints = createEmitter<HintType>();
  /** Return a rejection code to reject a pushed change. */
  getRejectionCode: (change: PushChange) => PushResult['code'] | undefined = () => undefined;

  private readonly rows = new Map<string, Row>();
  private version = 0;

  constructor(user: User) {
    this.user = user;
    this.applyEdits(
      CATEGORIES.map((category, sortIndex) =>
        createRecord('folder', getDefaultFolderId(user.id, category), {
          name: DEFAULT_FOLDER_NAMES[category],
          isDefault: true,
          category,
          sortIndex,
        }),
      ),
    );
  }

  updateUser(fields: Partial<User>): User {
    this.user = { ...this.user, ...fields };
    this.hints.emit('account');
    return this.user;
  }

  /** Writes records as another device would, and tells connected apps. */
  applyEdits(edits: readonly RecordEdit[]): void {
    const updatedAt = new Date().toISOString();
    this.applyChanges(
      edits.map((edit) => ({
        entity: edit.entity,
        id: edit.id,
        updatedAt,
        fields: edit.type === 'delete' ? {} : edit.fields,
        deleted: edit.type === 'update' ? undefined : edit.type === 'delete',
      })) as PushChange[],
    );
  }

  applyChanges(changes: readonly PushChange[]): void {
    for (const { entity, id, updatedAt, fields, deleted } of changes) {
      const key = `${entity}/${id}`;
      const row = this.rows.get(key);
      const record = {
        ...DEFAULTS[entity],
        ...row?.record,
        ...fields,
        id,
        updatedAt,
      } as LibraryRecord;
      // Reinserting keeps the map in version order.
      this.rows.delete(key);
      this.rows.set(key, {
        entity,
        record,
        isDeleted: deleted ?? row?.isDeleted ?? false,
        version: ++this.version,
      });
    }
    if (changes.length > 0) this.hints.emit('library');
  }

  getRecords<E extends Entity>(entity: E): RecordByEntity[E][] {
    return selectRecords([...this.rows.values()], entity);
  }

  getPage(cursor: string | undefined, pageSize: number): PullPage {
    const newerRows = [...this.rows.values()].filter(
      ({ version }) => version > Number(cursor ?? 0),
    );
    const rows = newerRows.slice(0, pageSize);
    return {
      items: selectRecords(rows, 'item'),
      seasons: selectRecords(rows, 'season'),
      recommenderNotes: selectRecords(rows, 'recommenderNote'),
      people: selectRecords(rows, 'person'),
      folders: selectRecords(rows, 'folder'),
      goals: selectRecords(rows, 'goal'),
      rankedLists: selectRecords(rows, 'rankedList'),
      deletions: rows
        .filter((row) => row.isDeleted)
        .map(({ entity, record }) => ({ entity, id: record.id, survivingId: null })),
      cursor: String(rows.at(-1)?.version ?? this.version),
      hasMore: newerRows.length > pageSize,
      serverTime: new Date().toISOString(),
    };
  }
}

function selectRecords<E extends Entity>(rows: readonly Row[], entity: E): RecordByEntity[E][] {
  return rows
    .filter((row) => row.entity === entity && !row.isDeleted)
    .map((row) => row.record as RecordByEntity[E]);
}
