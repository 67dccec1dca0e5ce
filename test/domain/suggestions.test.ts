import type { Library } from '@/domain/library';
import type { Item } from '@/domain/records';
import { pickSuggestion } from '@/domain/suggestions';
import { setUpLibrary } from '@test/support/test-library';

/** The percentage of evenly spaced draws that pick `item` over `otherItem`. */
function getPickPercentage(library: Library, item: Item, otherItem: Item): number {
  const draws = Array.from({ length: 100 }, (_, index) => index / 100);
  return draws.filter(
    (draw) => pickSuggestion(library, [otherItem, item], () => draw)?.item === item,
  ).length;
}

it('returns null without candidates', async () => {
  const { device } = await setUpLibrary();
  expect(pickSuggestion(device.library, [])).toBeNull();
});

it('favors an item with several recommenders', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  const fromTwo = saveRecommended({}, 'Sam', 'Priya');
  const fromOne = saveRecommended({}, 'Sam');
  expect(getPickPercentage(device.library, fromTwo, fromOne)).toBeGreaterThan(60);
});

it('favors a person whose picks were loved', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  saveRecommended({ status: 'done', verdict: 'loved' }, 'Sam');
  saveRecommended({ status: 'done', verdict: 'notForMe' }, 'Theo');
  const fromSam = saveRecommended({}, 'Sam');
  const fromTheo = saveRecommended({}, 'Theo');
  expect(getPickPercentage(device.library, fromSam, fromTheo)).toBeGreaterThan(60);
});

it('gives a good track record as the reason', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  saveRecommended({ status: 'done', verdict: 'loved' }, 'Sam');
  const item = saveRecommended({}, 'Sam');
  expect(pickSuggestion(device.library, [item])?.reason).toMatchObject({
    type: 'trackRecord',
    trackRecord: { lovedCount: 1, verdictCount: 1 },
  });
});
