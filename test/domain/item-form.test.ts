import { getDefaultFolderId } from '@/domain/derived-ids';
import { updateRecord } from '@/domain/edits';
import { editItem, getItemFormValues, type ItemFormValues } from '@/domain/item-form';
import type { ItemDraft } from '@/domain/items';
import { getSeasons } from '@/domain/library';
import { setUpDevice } from '@test/support/in-memory-devices';

async function openForm(draft: Partial<ItemDraft>) {
  const { device } = await setUpDevice();
  const itemId = device.saveItem(draft);
  const initialValues = getItemFormValues(device.library, device.getItem(itemId));
  function submitForm(changes: Partial<ItemFormValues>) {
    device.store.applyEdits(
      editItem(device.library, device.getItem(itemId), initialValues, {
        ...initialValues,
        ...changes,
      }),
    );
    return device.getItem(itemId);
  }
  return { device, itemId, submitForm };
}

it('keeps a field that was synced while the form was open', async () => {
  const { device, itemId, submitForm } = await openForm({ title: 'Dune' });
  device.store.applyEdits([updateRecord('item', itemId, { note: 'From the other phone' })]);
  expect(submitForm({ title: 'Dune: Part One' })).toMatchObject({
    title: 'Dune: Part One',
    note: 'From the other phone',
  });
});

it('stores an emptied field as null', async () => {
  const { submitForm } = await openForm({ year: 2021, creator: 'Denis Villeneuve' });
  expect(submitForm({ year: '', creator: '' })).toMatchObject({ year: null, creator: null });
});

it('moves an item to the default folder of its new category', async () => {
  const { device, submitForm } = await openForm({ category: 'movie' });
  expect(submitForm({ category: 'book' }).folderId).toBe(
    getDefaultFolderId(device.library.ownerId, 'book'),
  );
});

it('removes the seasons of an item that is no longer a show', async () => {
  const { device, itemId, submitForm } = await openForm({ category: 'tv', seasonCount: 2 });
  submitForm({ category: 'movie' });
  expect(getSeasons(device.library, itemId)).toEqual([]);
});
