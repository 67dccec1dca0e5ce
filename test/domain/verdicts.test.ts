import { getTrackRecords, shouldAskVerdict } from '@/domain/verdicts';
import { setUpLibrary } from '@test/support/test-library';

it('does not ask about an item that nobody recommended', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  const item = saveRecommended({});
  expect(shouldAskVerdict(device.library, item)).toBe(false);
});

it('does not ask twice', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  const item = saveRecommended({ verdictAsked: true }, 'Sam');
  expect(shouldAskVerdict(device.library, item)).toBe(false);
});

it('credits a verdict to a second recommender', async () => {
  const { device, savePerson, saveRecommended } = await setUpLibrary();
  saveRecommended({ status: 'done', verdict: 'loved' }, 'Sam', 'Priya');
  saveRecommended({ status: 'done', verdict: 'liked' }, 'Priya');
  expect(getTrackRecords(device.library).get(savePerson('Priya'))).toEqual({
    lovedCount: 1,
    verdictCount: 2,
  });
});

it('ignores the verdict of an unchecked item', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  saveRecommended({ status: 'todo', verdict: 'loved' }, 'Sam');
  expect(getTrackRecords(device.library).size).toBe(0);
});
