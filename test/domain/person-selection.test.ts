import {
  filterPeople,
  rankPeople,
  resolvePersonSelection,
  selectPerson,
} from '@/domain/person-selection';
import { setUpLibrary } from '@test/support/test-library';

const getNames = (people: { name: string }[]) => people.map(({ name }) => name);

test('rankPeople puts the latest recommender first, then frequent ones, then old ones', async () => {
  const { device, savePerson } = await setUpLibrary();
  const dates = {
    Unused: [],
    Old: ['2024-01-01', '2024-01-02', '2024-01-03'],
    Frequent: ['2026-02-20', '2026-02-21'],
    Latest: ['2026-02-28'],
  };
  for (const [name, createdDates] of Object.entries(dates)) {
    const recommenderId = savePerson(name);
    createdDates.forEach((createdAt) => device.saveItem({ recommenderId, createdAt }));
  }
  expect(getNames(rankPeople(device.library, new Date('2026-03-01')))).toEqual([
    'Latest',
    'Frequent',
    'Old',
    'Unused',
  ]);
});

test('filterPeople matches the start of any word, an equal name first', async () => {
  const { device, savePerson } = await setUpLibrary();
  ['Samira', 'Uncle Sám', 'Rosamund', 'Sam'].forEach((name) => savePerson(name));
  expect(getNames(filterPeople([...device.library.people.values()], 'sam'))).toEqual([
    'Sam',
    'Samira',
    'Uncle Sám',
  ]);
});

test('a typed name reuses a person whatever its case', async () => {
  const { device, savePerson } = await setUpLibrary();
  const personId = savePerson('Sam');
  const selection = { personId: null, typedName: ' SAM ' };
  expect(resolvePersonSelection(device.library, selection, 'new')).toEqual({ personId, edits: [] });
});

test('a deleted person resolves to nobody', async () => {
  const { device } = await setUpLibrary();
  expect(
    resolvePersonSelection(device.library, selectPerson('deleted'), 'new').personId,
  ).toBeNull();
});
