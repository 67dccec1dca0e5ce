import { randomUUID } from 'node:crypto';

import { createPerson } from '@/domain/people';
import { deletePerson, linkPerson, mergePeople } from '@/domain/person-edits';
import { addRecommender, getRecommenders } from '@/domain/recommenders';
import { setUpDevice } from '@test/support/in-memory-devices';

/** Each recommendation is a person id and a reason, all of one item. */
async function setUpPeople(...recommendations: [string, string | null][]) {
  const { device } = await setUpDevice();
  const { applyEdits } = device.store;
  applyEdits([
    createPerson('sam', 'Sam'),
    createPerson('sammy', 'Sammy'),
    createPerson('priya', 'Priya'),
  ]);
  const itemId = device.saveItem();
  for (const [personId, reason] of recommendations) {
    applyEdits(
      addRecommender(device.library, device.getItem(itemId), { personId, reason }, randomUUID()),
    );
  }
  const getPerson = (personId: string) => device.library.people.get(personId)!;
  return {
    applyEdits,
    getPerson,
    link: (personId: string, userId: string) =>
      applyEdits(linkPerson(device.library, personId, userId)),
    mergeSammyIntoSam: () =>
      applyEdits(mergePeople(device.library, getPerson('sammy'), getPerson('sam'))),
    getSummary: () =>
      getRecommenders(device.library, device.getItem(itemId)).map(({ person, reason }) => [
        person?.id,
        reason,
      ]),
  };
}

test('deleting a person keeps their reason', async () => {
  const { applyEdits, getSummary } = await setUpPeople(['sam', 'See it big']);
  applyEdits([deletePerson('sam')]);
  expect(getSummary()).toEqual([[undefined, 'See it big']]);
});

test('linking a person unlinks the connection’s previous person', async () => {
  const { link, getPerson } = await setUpPeople();
  link('sam', 'user-1');
  link('sammy', 'user-1');
  expect(getPerson('sam').connectionUserId).toBeNull();
  expect(getPerson('sammy').connectionUserId).toBe('user-1');
});

describe('mergePeople', () => {
  test('deletes the source', async () => {
    const { mergeSammyIntoSam, getPerson } = await setUpPeople();
    mergeSammyIntoSam();
    expect(getPerson('sammy')).toBeUndefined();
  });

  test('moves a recommender note and leaves other recommenders', async () => {
    const { mergeSammyIntoSam, getSummary } = await setUpPeople(
      ['priya', null],
      ['sammy', 'The score'],
    );
    mergeSammyIntoSam();
    expect(getSummary()).toEqual([
      ['priya', null],
      ['sam', 'The score'],
    ]);
  });

  test.each([
    [null, null, [null]],
    [null, 'The score', ['The score']],
    ['The score', null, ['The score']],
    ['The score', 'The score', ['The score']],
    ['See it big', 'The score', ['See it big', 'The score']],
  ])(
    'combines the reasons %p and %p of one item into %p',
    async (first, second, expectedReasons) => {
      const { mergeSammyIntoSam, getSummary } = await setUpPeople(
        ['sam', first],
        ['sammy', second],
      );
      mergeSammyIntoSam();
      expect(getSummary()).toEqual(expectedReasons.map((reason) => ['sam', reason]));
    },
  );

  test('gives the source’s link to an unlinked target', async () => {
    const { link, mergeSammyIntoSam, getPerson } = await setUpPeople();
    link('sammy', 'user-1');
    mergeSammyIntoSam();
    expect(getPerson('sam').connectionUserId).toBe('user-1');
  });

  test('keeps the target’s own link', async () => {
    const { link, mergeSammyIntoSam, getPerson } = await setUpPeople();
    link('sammy', 'user-1');
    link('sam', 'user-2');
    mergeSammyIntoSam();
    expect(getPerson('sam').connectionUserId).toBe('user-2');
  });

  test('is reversed by its undo edits', async () => {
    const { applyEdits, mergeSammyIntoSam, getSummary } = await setUpPeople(
      ['sam', null],
      ['sammy', 'The score'],
    );
    applyEdits(mergeSammyIntoSam());
    expect(getSummary()).toEqual([
      ['sam', null],
      ['sammy', 'The score'],
    ]);
  });
});
