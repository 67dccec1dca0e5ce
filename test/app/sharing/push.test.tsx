import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressTab, renderApp } from '@test/support/render-app';
import { createSharingEnvironment, type SharingEnvironment } from '@test/support/sharing';

const MESSAGE = { title: 'Blake', body: 'sent you a movie' };

let environment: SharingEnvironment;

beforeEach(() => {
  environment = createSharingEnvironment();
});

async function toggleNotifications(isEnabled: boolean) {
  await pressTab('Settings');
  await userEvent.press(
    await screen.findByRole('switch', { name: /^Notifications/, checked: !isEnabled }),
  );
}

const waitForToken = () =>
  waitFor(() => expect(environment.sharingState.pushSettings.pushToken).toBe('fake-push-token'));

test('the device registers when it gets its first connection', async () => {
  const register = jest.spyOn(environment.services.push, 'register');
  await renderApp(environment);
  await screen.findByText('Nothing saved yet');
  expect(register).not.toHaveBeenCalled();

  environment.connectTo('Blake');
  await waitForToken();
});

test('turning notifications off removes the token', async () => {
  environment.connectTo('Blake');
  await renderApp(environment);
  await waitForToken();
  await toggleNotifications(false);
  await waitFor(() =>
    expect(environment.sharingState.pushSettings).toEqual({ isEnabled: false, pushToken: null }),
  );
});

test('a denied permission is explained and leaves the switch off', async () => {
  environment.services.push.registration = { status: 'denied' };
  await renderApp(environment);
  await toggleNotifications(true);
  expect(await screen.findByText(/Blocked in your phone’s settings/)).toBeVisible();
  expect(screen.getByRole('switch', { name: /^Notifications/ })).not.toBeChecked();
});

test('a message in the foreground refreshes the badge', async () => {
  await renderApp(environment);
  await screen.findByText('Nothing saved yet');
  environment.server.addRoute('GET', '/inbox/unread-count', () => ({ count: 3 }));
  await act(async () => environment.services.push.deliverMessage({ ...MESSAGE, wasOpened: false }));
  expect(
    await screen.findByRole('tab', { name: 'Inbox, 3 unread', selected: false }),
  ).toBeVisible();
});

test('opening a notification shows the inbox', async () => {
  await renderApp(environment);
  await act(async () => environment.services.push.deliverMessage({ ...MESSAGE, wasOpened: true }));
  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
});
