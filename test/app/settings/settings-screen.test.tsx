import { screen, waitFor } from '@testing-library/react-native';

import type { User } from '@/api/account';
import {
  createEnvironment,
  pressButton,
  pressTab,
  renderApp,
  setOnline,
} from '@test/support/render-app';

async function openSettings(userFields?: Partial<User>) {
  const environment = await renderApp(createEnvironment(userFields));
  await pressTab('Settings');
  return environment;
}

it.each([
  ['free', {}, /Get Premium/],
  ['active', { isPremium: true, premiumUntil: '2999-06-15T12:00:00Z' }, /Active until .*2999/],
  ['lapsed', { premiumUntil: '2020-06-15T12:00:00Z' }, /Ended on .*2020/],
])('shows a subscription that is %s', async (_status, userFields, name) => {
  await openSettings(userFields);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('names Apple for an account without an email address', async () => {
  await openSettings({ email: null });

  expect(await screen.findByText('Signed in with Apple')).toBeOnTheScreen();
});

describe('signing out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await screen.findByLabelText('Email address');
  }

  it('revokes the session', async () => {
    const { server } = await openSettings();

    await signOut();

    await waitFor(() => expect(server.sessions.size).toBe(0));
  });

  it("removes the account's data from the device", async () => {
    const { services } = await openSettings();

    await signOut();

    await waitFor(async () => expect(await services.keyValueStorage.getAllKeys()).toEqual([]));
  });

  it('is cancelled from the confirmation', async () => {
    const { services } = await openSettings();
    await pressButton('Sign out');

    await pressButton('Cancel');

    await screen.findByRole('tab', { name: 'Settings' });
    expect(await services.tokenStorage.getToken()).not.toBeNull();
  });
});

describe('deleting the account', () => {
  it('deletes it on the server and says so', async () => {
    const { server } = await openSettings();
    await pressButton('Delete account');

    await pressButton('Delete my account');

    await screen.findByText(/has been deleted/);
    expect(server.accounts.size).toBe(0);
  });

  it('says that it needs the network', async () => {
    const environment = await openSettings();
    await pressButton('Delete account');
    await setOnline(environment, false);

    await pressButton('Delete my account');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it('reminds a subscriber to cancel the subscription', async () => {
    await openSettings({ isPremium: true, premiumUntil: '2999-06-15T12:00:00Z' });

    await pressButton('Delete account');

    expect(await screen.findByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
  });
});
