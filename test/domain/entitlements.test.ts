import { getPlacesAccess, hasPremium, isItemLocked } from '@/domain/entitlements';
import { setUpDevice } from '@test/support/in-memory-devices';

test('the last known premium status ends at premiumUntil', () => {
  const user = { isPremium: true, premiumUntil: '2030-01-01T00:00:00.000Z' };
  expect(hasPremium(user, new Date('2029-12-31'))).toBe(true);
  expect(hasPremium(user, new Date('2030-01-02'))).toBe(false);
});

test('Places shows the paywall to a free account without places', async () => {
  const { device } = await setUpDevice();
  expect(getPlacesAccess(device.library, false)).toBe('paywall');
});

test('places stay readable after a lapse', async () => {
  const { device } = await setUpDevice();
  device.saveItem({ category: 'place' });
  expect(getPlacesAccess(device.library, false)).toBe('readOnly');
});

test('a movie in a custom folder stays editable after a lapse', async () => {
  const { device } = await setUpDevice();
  const itemId = device.saveItem({ folderId: 'custom-folder' });
  expect(isItemLocked(device.getItem(itemId), false)).toBe(false);
});
