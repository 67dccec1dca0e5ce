import { filterPicksByName, getFinishedItems, getPicksByPerson } from '@/domain/person-picks';
import { setUpLibrary } from '@test/support/test-library';

test('every recommender of an item is credited', async () => {
  const { device, savePerson, saveRecommended } = await setUpLibrary();
  saveRecommended({ title: 'Dune', status: 'done' }, 'Sam', 'Priya');
  saveRecommended({ title: 'Heat' }, 'Priya');
  const picks = getPicksByPerson(device.library).get(savePerson('Priya'));
  expect(picks?.items).toHaveLength(2);
  expect(picks?.doneCount).toBe(1);
});

test('people are ordered by pick count and then by name', async () => {
  const { device, savePerson, saveRecommended } = await setUpLibrary();
  ['Zoe', 'Émile', 'ben'].forEach(savePerson);
  saveRecommended({ title: 'Dune' }, 'Theo');
  const names = [...getPicksByPerson(device.library).values()].map(({ person }) => person.name);
  expect(names).toEqual(['Theo', 'ben', 'Émile', 'Zoe']);
});

test('finished items are ordered by finish date, with undated ones last', async () => {
  const { saveRecommended } = await setUpLibrary();
  const items = [
    saveRecommended({ title: 'Undated', status: 'done' }),
    saveRecommended({ title: 'Older', status: 'done', doneAt: '2026-01-01T00:00:00.000Z' }),
    saveRecommended({ title: 'Unfinished' }),
    saveRecommended({ title: 'Newer', status: 'done', doneAt: '2026-06-01T00:00:00.000Z' }),
  ];
  expect(getFinishedItems(items).map(({ title }) => title)).toEqual(['Newer', 'Older', 'Undated']);
});

test('the name filter ignores case and accents', async () => {
  const { device, savePerson } = await setUpLibrary();
  ['Émile', 'Zoe'].forEach(savePerson);
  const matches = filterPicksByName([...getPicksByPerson(device.library).values()], ' emi');
  expect(matches.map(({ person }) => person.name)).toEqual(['Émile']);
});
