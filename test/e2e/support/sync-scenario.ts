import fc from 'fast-check';

import { deleteRecord, updateRecord, type RecordEdit } from '@/domain/edits';
import { deleteItems } from '@/domain/items';
import { getSeasons } from '@/domain/library';
import { createPerson } from '@/domain/people';
import { addRecommender } from '@/domain/recommenders';
import { setItemDone, setSeasonCount, setSeasonDone } from '@/domain/seasons';
import {
  deliverAll,
  dropMessages,
  type Middleware,
  type SyncDevice,
} from '@test/support/sync-device';

import { SyncModel } from './sync-model';

const ACTION_WEIGHTS = {
  saveItem: 3,
  saveCatalogItem: 2,
  savePerson: 1,
  editItem: 10,
  renamePerson: 1,
  addRecommender: 2,
  toggleItem: 2,
  toggleSeason: 3,
  resizeSeasons: 1,
  deleteItem: 2,
  deletePerson: 1,
  undoDeletion: 2,
  sync: 10,
  syncWithLoss: 6,
  syncWhileEditing: 2,
  syncAndCrash: 3,
  syncAllAtOnce: 1,
  restart: 1,
  skewClock: 2,
};

const EDITED_FIELDS = ['title', 'note', 'creator', 'description'] as const;
const CLOCK_SKEWS_MS = [-86_400_000, -60_000, -1500, 0, 1500, 60_000, 86_400_000];
const LOSSES = [
  dropMessages('/sync/push', 'request'),
  dropMessages('/sync/push', 'response'),
  dropMessages('/sync/pull', 'request'),
  dropMessages('/sync/pull', 'response'),
];

type Action = keyof typeof ACTION_WEIGHTS;

/** `target` and `variant` choose, modulo their count, a record and a kind of edit or fault. */
interface Step {
  action: Action;
  deviceIndex: number;
  target: number;
  variant: number;
}

const indexArbitrary = fc.nat(839);

export const scenarioArbitrary = fc.record({
  deviceCount: fc.integer({ min: 2, max: 3 }),
  steps: fc.array(
    fc.record<Step>({
      action: fc.oneof(
        ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
          arbitrary: fc.constant(action as Action),
          weight,
        })),
      ),
      deviceIndex: indexArbitrary,
      target: indexArbitrary,
      variant: indexArbitrary,
    }),
    { maxLength: 160, size: 'max' },
  ),
});

function pick<T>(values: readonly T[], index: number): T {
  return values[index % values.length] as T;
}

/** Picks by id order, so that the choice does not depend on the order of arrival. */
function pickRecord<T extends { id: string }>(records: Iterable<T>, index: number): T | undefined {
  return pick(
    [...records].sort((a, b) => a.id.localeCompare(b.id)),
    index,
  );
}

/** Performs random steps on real devices, and records them in a model. */
export class SyncScenario {
  readonly model = new SyncModel();
  private readonly deletions = new Map<SyncDevice, { id: string; undoEdits: RecordEdit[] }>();
  private counter = 0;

  constructor(private readonly devices: SyncDevice[]) {}

  async runStep(step: Step): Promise<void> {
    const device = pick(this.devices, step.deviceIndex);
    const editDuringRequest: Middleware = (config, send) => {
      this.runEdit(device, { ...step, action: 'editItem' });
      return send(config);
    };

    if (step.action === 'sync') await device.sync(deliverAll);
    else if (step.action === 'syncWithLoss') await device.sync(pick(LOSSES, step.variant));
    else if (step.action === 'syncWhileEditing') await device.sync(editDuringRequest);
    else if (step.action === 'syncAllAtOnce')
      await Promise.all(this.devices.map((each) => each.sync()));
    else if (step.action === 'skewClock') device.clockSkewMs = pick(CLOCK_SKEWS_MS, step.variant);
    else if (step.action === 'syncAndCrash') {
      device.storage.remainingWriteCount = step.variant % 6;
      await device.sync();
    } else this.runEdit(device, step);

    await device.store.flush();
    if (step.action === 'syncAndCrash' || step.action === 'restart') {
      this.deletions.delete(device);
      await device.restart();
    }
  }

  private runEdit(device: SyncDevice, { action, target, variant }: Step): void {
    const { library, store } = device;
    const items = [...library.items.values()];
    const item = pickRecord(items, target);
    // The model follows typed items field by field, and catalog items through their merges.
    const typedItem = pickRecord(
      items.filter(({ externalId }) => !externalId),
      target,
    );
    const show = pickRecord(
      items.filter(({ category }) => category === 'tv'),
      target,
    );
    const season = show && pickRecord(getSeasons(library, show.id), variant);
    const person = pickRecord(library.people.values(), variant);
    const deletion = this.deletions.get(device);
    const text = `Text ${++this.counter}`;
    // The prefix picks the shard, and the last byte is left to derived season ids.
    const id = `${(this.counter % 4) * 11 + 10}000000-0000-4000-8000-${String(this.counter).padStart(10, '0')}00`;
    const kind =
      variant % 2 === 0
        ? ({ category: 'movie' } as const)
        : ({ category: 'tv', seasonCount: 2 } as const);

    if (action === 'saveItem') {
      device.saveItem({ ...kind, id, title: text });
      this.model.addRecord('item', id);
      this.model.addWrite(id, 'title', null, text);
    } else if (action === 'saveCatalogItem') {
      const fields = { externalId: `test:${kind.category}`, reason: text, note: `Note on ${text}` };
      device.saveItem({ ...kind, ...fields, id, externalSource: 'catalog' });
      this.model.addCatalogSave(fields.externalId, fields.reason, fields.note);
    } else if (action === 'savePerson') {
      store.applyEdits([createPerson(id, text)]);
      this.model.addRecord('person', id);
    } else if (action === 'editItem' && typedItem) {
      const field = pick(EDITED_FIELDS, variant);
      device.updateItem(typedItem.id, { [field]: text });
      this.model.addWrite(typedItem.id, field, typedItem[field], text);
    } else if (action === 'renamePerson' && person) {
      store.applyEdits([updateRecord('person', person.id, { name: text })]);
      this.model.addWrite(person.id, 'name', person.name, text);
    } else if (action === 'addRecommender' && item) {
      store.applyEdits(
        addRecommender(library, item, { personId: person?.id ?? null, reason: text }, id),
      );
    } else if (action === 'toggleItem' && item) {
      store.applyEdits(setItemDone(library, item, item.status === 'todo'));
    } else if (action === 'toggleSeason' && show && season) {
      store.applyEdits(setSeasonDone(library, show, season.number, !season.done));
    } else if (action === 'resizeSeasons' && show) {
      store.applyEdits(setSeasonCount(library, show, variant % 4));
    } else if (action === 'deleteItem' && typedItem) {
      this.delete(device, typedItem.id, deleteItems(library, [typedItem.id]));
    } else if (action === 'deletePerson' && person) {
      this.delete(device, person.id, [deleteRecord('person', person.id)]);
    } else if (action === 'undoDeletion' && deletion) {
      store.applyEdits(deletion.undoEdits);
      this.model.addRestore(deletion.id);
      this.deletions.delete(device);
    }
  }

  private delete(device: SyncDevice, id: string, edits: RecordEdit[]): void {
    this.deletions.set(device, { id, undoEdits: device.store.applyEdits(edits) });
    this.model.addDeletion(id);
  }
}
