import { formatRankedListText, getRankedItems, toggleRankedItem } from '@/domain/ranked-lists';
import type { RankedList } from '@/domain/records';
import { setUpLibrary } from '@test/support/test-library';

const createList = (itemIds: string[]): RankedList => ({
  id: 'list',
  name: 'Best',
  itemIds,
  createdAt: '',
  updatedAt: '',
});

it('skips an item that no longer exists', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  const item = saveRecommended({});
  expect(getRankedItems(device.library, createList(['deleted', item.id]))).toEqual([item]);
});

it('appends a new item', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  const [first, second] = [saveRecommended({}), saveRecommended({})];
  expect(toggleRankedItem(device.library, createList([first.id]), second)).toMatchObject({
    fields: { itemIds: [first.id, second.id] },
  });
});

it('refuses a 101st item', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  const list = createList(Array.from({ length: 100 }, () => device.saveItem()));
  const item = saveRecommended({});
  expect(toggleRankedItem(device.library, list, item)).toBeNull();
});

it('shares titles in order, without notes or reasons', async () => {
  const { saveRecommended } = await setUpLibrary();
  const items = [
    saveRecommended({ title: 'Heat', year: 1995, note: 'Private' }),
    saveRecommended({ title: 'Alien', reason: 'Private' }),
  ];
  expect(formatRankedListText('Best', items)).toBe('Best\n\n1. Heat (1995)\n2. Alien');
});
