import { screen, waitFor } from '@testing-library/react-native';

import { SANDBOX_RECEIPT } from '@dev/fakes/fake-billing';
import {
  createEnvironment,
  pressButton,
  pressTab,
  renderApp,
  setOnline,
} from '@test/support/render-app';

async function openPaywall(environment = createEnvironment()) {
  await renderApp(environment);
  await pressTab('Places, Premium');
  await screen.findByText('Sayso Premium');
  return environment;
}

it.each([
  ['cancelled', 'Purchase cancelled. You weren’t charged.'],
  ['failed', 'The purchase didn’t go through. Try again in a moment.'],
] as const)('explains a %s purchase', async (outcome, message) => {
  const { services } = await openPaywall();
  services.billing.outcome = outcome;
  await screen.findByText(/a year/);
  await pressButton('Get Premium');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('still shows the price after a cancelled purchase', async () => {
  const { services } = await openPaywall();
  services.billing.outcome = 'cancelled';
  await screen.findByText(/a year/);
  await pressButton('Get Premium');
  await screen.findByText(/Purchase cancelled/);
  expect(screen.getByText(/a year/)).toBeOnTheScreen();
});

it('says that purchases are unavailable without a store', async () => {
  const environment = createEnvironment();
  environment.services.billing.outcome = 'unavailable';
  await openPaywall(environment);
  expect(await screen.findByText('Purchases aren’t available right now.')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();
  await screen.findByText(/a year/);
  await pressButton('Restore purchase');
  expect(await screen.findByText(/no Sayso purchase to restore/)).toBeOnTheScreen();
});

it('explains a receipt that the server refuses', async () => {
  const { services } = await openPaywall();
  await screen.findByText(/a year/);
  services.billing.receipt = 'forged';
  await pressButton('Restore purchase');
  expect(await screen.findByText(/couldn’t confirm that purchase/)).toBeOnTheScreen();
});

it('submits a purchase made while the server was unreachable once it is back', async () => {
  const environment = await openPaywall();
  await screen.findByText(/a year/);
  await setOnline(environment, false);
  await pressButton('Get Premium');
  await screen.findByText(/couldn’t reach Sayso/);
  await setOnline(environment, true);
  await waitFor(() => expect(environment.account.user.isPremium).toBe(true));
});

it('submits the store’s receipt at launch', async () => {
  const environment = createEnvironment();
  environment.services.billing.receipt = SANDBOX_RECEIPT;
  await renderApp(environment);
  expect(await screen.findByRole('tab', { name: 'Places' })).toBeOnTheScreen();
});

it('keeps a subscriber premium while the store is unreachable', async () => {
  const environment = createEnvironment({ isPremium: true });
  jest
    .spyOn(environment.services.billing, 'getStatus')
    .mockRejectedValue(new Error('Store timeout'));
  await renderApp(environment);
  expect(await screen.findByRole('tab', { name: 'Places' })).toBeOnTheScreen();
});
