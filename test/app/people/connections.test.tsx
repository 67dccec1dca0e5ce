import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { HttpError } from '@dev/in-memory-server/router';
import { getSharingState } from '@dev/in-memory-server/sharing-routes';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { createSharingEnvironment, type SharingEnvironment } from '@test/support/sharing';

jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove: jest.fn() }),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
}));

const INVITE = { code: 'K7QM4XPD', expiresAt: '2100-01-01T00:00:00.000Z' };

let environment: SharingEnvironment;

beforeEach(() => {
  environment = createSharingEnvironment();
});

async function openConnections() {
  await renderApp(environment);
  await pressTab('People');
  await pressTab('Connections');
}

async function enterCode(code: string) {
  await userEvent.paste(await screen.findByLabelText('Enter a friend’s code'), code);
  await pressButton('Connect');
}

function addInviteFromBlake() {
  getSharingState(environment.server.createAccount({ displayName: 'Blake' })).invites.push(INVITE);
}

test('the shared invitation has the link and the code', async () => {
  environment.sharingState.invites.push(INVITE);
  await openConnections();
  await screen.findByText('K7QM 4XPD');
  await pressButton('Share');
  expect(environment.services.sharing.sharedTexts).toEqual([
    expect.stringMatching(/sayso:\/\/invite\/K7QM4XPD .* K7QM 4XPD$/),
  ]);
});

test('a new code replaces the one on screen', async () => {
  environment.sharingState.invites.push(INVITE);
  await openConnections();
  await screen.findByText('K7QM 4XPD');
  await pressButton('New code for another friend');
  await screen.findByText(/The last one still works/);
  expect(screen.queryByText('K7QM 4XPD')).toBeNull();
});

test('a code is accepted in any case and with separators', async () => {
  addInviteFromBlake();
  await openConnections();
  await enterCode('k7qm-4xpd ');
  expect(await screen.findByRole('button', { name: 'More actions for Blake' })).toBeVisible();
});

test('the first redemption asks for a display name and then continues', async () => {
  environment = createSharingEnvironment({ displayName: null });
  addInviteFromBlake();
  await openConnections();
  await enterCode(INVITE.code);
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Alex');
  await pressButton('Save');
  expect(await screen.findByText('Connected with Blake')).toBeVisible();
  expect(environment.account.user.displayName).toBe('Alex');
});

test('a code of the wrong length is refused without a request', async () => {
  await openConnections();
  await enterCode('K7QM');
  expect(await screen.findByRole('alert')).toHaveTextContent('A code has 8 letters and digits.');
  expect(environment.server.requests.map(({ path }) => path)).not.toContain('/invites/redeem');
});

test('a refused code stays in the field', async () => {
  await openConnections();
  await enterCode('ABCD2345');
  await screen.findByText(/expired or doesn’t exist/);
  expect(screen.getByLabelText('Enter a friend’s code')).toHaveDisplayValue('ABCD2345');
});

test('an invite link that arrived before the navigator mounted fills in the code', async () => {
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce('sayso://invite/K7QM4XPD');
  await renderApp(environment);
  expect(await screen.findByLabelText('Enter a friend’s code')).toHaveDisplayValue('K7QM4XPD');
});

test('a connection can be linked to a person', async () => {
  environment.connectTo('Samira');
  environment.savePerson('Sam');
  await openConnections();
  await pressButton('More actions for Samira');
  await pressButton('Link to one of your people');
  await userEvent.press(await screen.findByRole('radio', { name: /^Sam,/ }));
  expect(await screen.findByRole('button', { name: 'More actions for Sam' })).toBeVisible();
});

test('a failed removal is reported and keeps the connection', async () => {
  environment.connectTo('Blake');
  environment.server.failRoute(
    'DELETE',
    '/connections/{id}',
    new HttpError(503, 'service_unavailable'),
  );
  await openConnections();
  await pressButton('More actions for Blake');
  await pressButton('Remove connection');
  await pressButton('Remove');
  expect(await screen.findByText(/unavailable right now/)).toBeVisible();
  expect(screen.getByText('Blake')).toBeVisible();
});

test('a list that never loaded says that the device is offline', async () => {
  environment.server.isReachable = false;
  await openConnections();
  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeVisible();
});
