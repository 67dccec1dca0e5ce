import { randomUUID } from 'node:crypto';

import type { ItemDraft } from '@/domain/items';
import { findOrCreatePerson } from '@/domain/people';
import { addRecommender } from '@/domain/recommenders';

import { setUpDevice } from './in-memory-devices';

/** A device with helpers for building a library of recommended items. */
export async function setUpLibrary() {
  const { device } = await setUpDevice();

  function savePerson(name: string): string {
    const { personId, edits } = findOrCreatePerson(device.library, name, randomUUID());
    device.store.applyEdits(edits);
    return personId;
  }

  function saveRecommended(draft: Partial<ItemDraft>, ...names: string[]) {
    const itemId = device.saveItem(draft);
    for (const name of names) {
      const fields = { personId: savePerson(name), reason: null };
      device.store.applyEdits(
        addRecommender(device.library, device.getItem(itemId), fields, randomUUID()),
      );
    }
    return device.getItem(itemId);
  }

  return { device, savePerson, saveRecommended };
}
