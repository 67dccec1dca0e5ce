import { findDuplicate, type DuplicateCandidate } from '@/domain/duplicates';
import { setUpDevice } from '@test/support/in-memory-devices';

type Fields = Partial<DuplicateCandidate>;

test.each<[string, Fields, Fields, boolean]>([
  ['the same externalId', { externalId: 'a' }, { externalId: 'a', title: 'Other' }, true],
  ['another externalId', { externalId: 'a' }, { externalId: 'b' }, false],
  ['another category', { externalId: 'a' }, { externalId: 'a', category: 'book' }, false],
  ['an empty externalId', { externalId: '' }, { externalId: '', title: 'Other' }, false],
  ['the same normalized title', { externalId: 'a' }, { title: ' DÜNE! ' }, true],
  ['a year on one side only', {}, { year: 2021 }, true],
  ['a conflicting year', { year: 1984 }, { year: 2021 }, false],
  ['a conflicting creator', { creator: 'Lynch' }, { creator: 'Villeneuve' }, false],
  ['a conflicting address', { address: 'Paris' }, { address: 'Tokyo' }, false],
])(
  'a candidate with %s (saved %j, candidate %j) is a duplicate: %s',
  async (_, saved, candidate, expected) => {
    const { device } = await setUpDevice();
    const itemId = device.saveItem({ title: 'Dune', ...saved });
    const duplicate = findDuplicate(device.library, {
      category: 'movie',
      title: 'Dune',
      ...candidate,
    });
    expect(duplicate?.id === itemId).toBe(expected);
  },
);
