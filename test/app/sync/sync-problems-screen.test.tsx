import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PushResult } from '@/api/sync';
import { createItem } from '@/domain/items';
import { createEmptyLibrary } from '@/domain/library';
import { HttpError } from '@dev/in-memory-server/router';
import { createEnvironment, pressButton, renderApp, setOnline } from '@test/support/render-app';

async function renderLibrary() {
  const environment = createEnvironment();
  const { account } = environment;
  account.applyEdits(
    createItem(createEmptyLibrary(account.user.id), {
      id: 'dune',
      category: 'movie',
      title: 'Dune',
    }),
  );
  await renderApp(environment);
  await screen.findByText('Dune');
  return { ...environment, getServerStatus: () => account.getRecords('item')[0]?.status };
}

const getCheckbox = () => screen.getByRole('checkbox', { name: 'Mark watched: Dune' });

async function renderRejection(code: PushResult['code']) {
  const environment = await renderLibrary();
  environment.account.getRejectionCode = () => code;
  await userEvent.press(getCheckbox());
  await pressButton(/1 change couldn’t sync/);
  environment.account.getRejectionCode = () => undefined;
  return environment;
}

test('the banner counts the changes that wait while offline', async () => {
  await setOnline(await renderLibrary(), false);
  await userEvent.press(getCheckbox());
  expect(
    await screen.findByRole('button', { name: 'You’re offline. 1 change will sync later' }),
  ).toBeOnTheScreen();
});

test('reconnecting sends the queue and removes the banner', async () => {
  const environment = await renderLibrary();
  await setOnline(environment, false);
  await userEvent.press(getCheckbox());
  await setOnline(environment, true);
  await waitFor(() => expect(screen.queryByRole('button', { name: /offline/ })).toBeNull());
  expect(environment.getServerStatus()).toBe('done');
});

test('the banner gives the reason for a refusal, and the edit stays', async () => {
  const { server } = await renderLibrary();
  server.failRoute('POST', '/sync/push', new HttpError(429, 'rate_limited'));
  await userEvent.press(getCheckbox());
  expect(
    await screen.findByRole('button', { name: /Sync is paused. Too many requests/ }),
  ).toBeOnTheScreen();
  expect(getCheckbox()).toBeChecked();
});

test('the banner reports a failed local write', async () => {
  const { services } = await renderLibrary();
  jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('Disk full'));
  await userEvent.press(getCheckbox());
  expect(
    await screen.findByRole('button', { name: /Couldn’t save on this phone/ }),
  ).toBeOnTheScreen();
});

test('a rejected change can be retried', async () => {
  const { getServerStatus } = await renderRejection('invalid_change');
  await pressButton('Retry Dune');
  await screen.findByText('Everything is synced');
  expect(getServerStatus()).toBe('done');
});

test('a rejected change can be discarded after a confirmation', async () => {
  await renderRejection('invalid_change');
  await pressButton('Discard Dune');
  await pressButton('Discard change');
  await screen.findByText('Everything is synced');
  await pressButton('Back');
  expect(getCheckbox()).not.toBeChecked();
});

test('a change held for Premium syncs by itself after a renewal', async () => {
  const { account, getServerStatus } = await renderRejection('premium_required');
  expect(await screen.findByText(/This needs Premium/)).toBeOnTheScreen();
  await act(async () => void account.updateUser({ isPremium: true }));
  await screen.findByText('Everything is synced');
  expect(getServerStatus()).toBe('done');
});
