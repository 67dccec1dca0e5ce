import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { HttpError } from '@dev/in-memory-server/router';
import { pressButton, renderApp, setOnline } from '@test/support/render-app';
import { createSharingEnvironment, type SharingEnvironment } from '@test/support/sharing';

let environment: SharingEnvironment;

beforeEach(() => {
  environment = createSharingEnvironment();
});

async function openSendSheet(...connectionNames: string[]) {
  const userIds = connectionNames.map(environment.connectTo);
  environment.saveItem({
    title: 'Dune',
    year: 2021,
    reason: 'Private reason',
    note: 'Private note',
  });
  await renderApp(environment);
  await pressButton(/^Dune,/);
  await pressButton('Send');
  return userIds;
}

const findMessageField = () => screen.findByLabelText('Message (optional)');

test('an item is sent to each chosen connection with the message', async () => {
  const [samId, , theoId] = await openSendSheet('Sam', 'Priya', 'Theo');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Sam' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Theo' }));
  await userEvent.paste(await findMessageField(), ' See it big ');
  await pressButton('Send to 2 people');
  await screen.findByText('Sent to 2 people');
  expect(environment.getSends()).toMatchObject([
    {
      recipientIds: [samId, theoId],
      message: 'See it big',
      payload: { title: 'Dune', year: 2021 },
    },
  ]);
});

test('the request has no note or reason', async () => {
  await openSendSheet('Sam');
  await pressButton('Send to Sam');
  await screen.findByText('Sent to Sam');
  expect(JSON.stringify(environment.getSends())).not.toContain('Private');
});

test('a recipient is required', async () => {
  await openSendSheet('Sam', 'Priya');
  await findMessageField();
  await pressButton('Send');
  expect(await screen.findByText('Choose who to send it to.')).toBeVisible();
});

test('the counter counts code points', async () => {
  await openSendSheet('Sam');
  await userEvent.paste(await findMessageField(), '🎬🎬🎬');
  expect(screen.getByText('3 / 280')).toBeVisible();
});

test('a message over the limit is not sent', async () => {
  await openSendSheet('Sam');
  await userEvent.paste(await findMessageField(), 'a'.repeat(281));
  await pressButton('Send to Sam');
  expect(await screen.findByText('Use 280 characters or fewer.')).toBeVisible();
  expect(environment.getSends()).toEqual([]);
});

test('a retry reuses the idempotency key', async () => {
  const restoreRoute = environment.server.failRoute(
    'POST',
    '/sends',
    new HttpError(503, 'service_unavailable'),
  );
  await openSendSheet('Sam');
  await pressButton('Send to Sam');
  await screen.findByText(/unavailable right now/);
  restoreRoute();
  await pressButton('Send to Sam');
  await screen.findByText('Sent to Sam');
  const [firstSend, secondSend] = environment.getSends();
  expect(secondSend?.id).toBe(firstSend?.id);
});

test('the daily limit says when sending resumes', async () => {
  const retryAt = new Date();
  retryAt.setHours(24 + 9, 29, 30);
  environment.server.failRoute(
    'POST',
    '/sends',
    new HttpError(429, 'send_limit_reached', { retryAt: retryAt.toISOString() }),
  );
  await openSendSheet('Sam');
  await pressButton('Send to Sam');
  expect(await screen.findByText(/Sending resumes .*at 0?9.30/)).toBeVisible();
});

test('a connection that was removed meanwhile is reported', async () => {
  await openSendSheet('Sam');
  await findMessageField();
  environment.sharingState.connections = [];
  await pressButton('Send to Sam');
  // The sheet stays open and is modal, so the toast is announced but cannot be focused.
  expect(
    await screen.findByText('Not sent to Sam: you’re no longer connected.', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

test('a connection that disappears is deselected and the message kept', async () => {
  await openSendSheet('Sam', 'Priya', 'Theo');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Sam' }));
  await userEvent.paste(await findMessageField(), 'See it big');
  environment.sharingState.connections.shift();
  environment.account.hints.emit('connections');
  await screen.findByRole('button', { name: 'Send' });
  expect(await findMessageField()).toHaveDisplayValue('See it big');
});

test('sending is disabled offline', async () => {
  await openSendSheet('Sam');
  await findMessageField();
  await setOnline(environment, false);
  await screen.findByText('You’re offline');
  expect(screen.getByRole('button', { name: 'Send to Sam' })).toBeDisabled();
});

test('an unsent message is still there after restarting the app', async () => {
  await openSendSheet('Sam');
  await userEvent.paste(await findMessageField(), 'See it big');
  await screen.unmount();
  await renderApp(environment);
  await pressButton(/^Dune,/);
  await pressButton('Send');
  expect(await findMessageField()).toHaveDisplayValue('See it big');
});

test('a sent message is not offered again', async () => {
  await openSendSheet('Sam');
  await userEvent.paste(await findMessageField(), 'See it big');
  await pressButton('Send to Sam');
  await waitFor(() => expect(screen.queryByLabelText('Message (optional)')).toBeNull());
  await pressButton('Send');
  expect(await findMessageField()).toHaveDisplayValue('');
});

test('without connections the sheet leads to the invite code', async () => {
  await openSendSheet();
  await pressButton('Invite a friend');
  expect(await screen.findByText('Your invite code')).toBeVisible();
});

test('Share as text includes the typed message', async () => {
  await openSendSheet('Sam');
  await userEvent.paste(await findMessageField(), 'See it big');
  await pressButton('Share as text');
  expect(environment.services.sharing.sharedTexts).toEqual([
    'See it big\n\n“Dune” (movie, 2021)\nShared from Sayso',
  ]);
});
