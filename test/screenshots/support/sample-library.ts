import { subDays } from 'date-fns/subDays';

import { getSeasonId } from '@/domain/derived-ids';

import type { TestUser } from '../../e2e/support/test-user';

const getDaysAgo = (dayCount: number) => subDays(new Date(), dayCount).toISOString();

function getMatchedFields(externalId: string, ageInDays: number) {
  return {
    externalId,
    externalSource: 'catalog',
    ratingSource: 'Sample ratings',
    createdAt: getDaysAgo(ageInDays),
  } as const;
}

export async function saveSampleLibrary(user: TestUser): Promise<void> {
  const [sam, priya, theo, mum] = await Promise.all(
    ['Sam', 'Priya', 'Theo', 'Mum'].map((name) => user.savePerson(name)),
  );

  const movieId = await user.saveItem({
    ...getMatchedFields('past-lives', 2),
    title: 'Past Lives',
    year: 2023,
    creator: 'Celine Song',
    rating: 7.8,
    recommenderId: sam,
    reason: 'You will think about it for a week',
    note: 'Watch it with Noor before she moves.',
    description:
      'Two childhood friends from Seoul meet again in New York, twenty years and one marriage later.',
  });
  await user.saveRecord('recommenderNote', {
    itemId: movieId,
    personId: theo,
    reason: 'Bring tissues',
  });

  const showId = await user.saveItem({
    ...getMatchedFields('severance', 22),
    category: 'tv',
    title: 'Severance',
    year: 2022,
    creator: 'Dan Erickson',
    rating: 8.6,
    recommenderId: priya,
    reason: 'Go in knowing nothing. Text me after the finale.',
    trailerUrl: 'https://example.com/trailer',
    description:
      'Office workers have their memories split between work and home, and one team starts to ask why.',
  });
  for (const number of [1, 2]) {
    await user.saveRecord(
      'season',
      { itemId: showId, number, done: number === 1 },
      getSeasonId(showId, number),
    );
  }

  await user.saveItem({
    ...getMatchedFields('piranesi', 30),
    category: 'book',
    title: 'Piranesi',
    year: 2020,
    creator: 'Susanna Clarke',
    rating: 8.4,
    recommenderId: mum,
    reason: 'Strange for 40 pages, then wonderful',
  });
  await user.saveItem({
    ...getMatchedFields('blue', 40),
    category: 'music',
    title: 'Blue',
    year: 1971,
    creator: 'Joni Mitchell',
    recommenderId: theo,
    reason: 'For the night train',
    status: 'done',
    doneAt: getDaysAgo(5),
    verdict: 'loved',
  });
  await user.saveItem({
    ...getMatchedFields('99-percent-invisible', 50),
    category: 'podcast',
    title: '99% Invisible',
    year: 2010,
    creator: 'Roman Mars',
    recommenderId: sam,
    reason: 'Start with the flag episode',
  });
  await user.saveItem({
    ...getMatchedFields('parasite', 60),
    title: 'Parasite',
    year: 2019,
    creator: 'Bong Joon-ho',
    rating: 8.5,
  });
  await user.saveItem({ title: 'That film about the lighthouse', createdAt: getDaysAgo(70) });
}

/** One item with every text field at or near its limit. */
export async function saveLongItem(user: TestUser): Promise<void> {
  const repeatText = (text: string, length: number) => text.repeat(length).slice(0, length).trim();
  await user.saveItem({
    category: 'book',
    title: repeatText('The Life and Strange Surprising Adventures ', 200),
    creator: repeatText('Daniel Defoe ', 120),
    year: 1719,
    rating: 10,
    recommenderId: await user.savePerson(repeatText('Great-aunt Wilhelmina ', 60)),
    reason: repeatText('It goes on and on. ', 400),
    link: 'https://www.example.com/a/long/path',
  });
}
