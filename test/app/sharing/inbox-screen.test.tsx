import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { InboxEntry } from '@/api/inbox';
import type { Category } from '@/domain/records';
import { toSendPayload } from '@/domain/send-payload';
import { HttpError } from '@dev/in-memory-server/router';
import { deliverEntry } from '@dev/in-memory-server/sharing-routes';
import { pressButton, pressTab, renderApp, setOnline } from '@test/support/render-app';
import { createSharingEnvironment, type SharingEnvironment } from '@test/support/sharing';

let environment: SharingEnvironment;

beforeEach(() => {
  environment = createSharingEnvironment();
});

function receiveEntry(
  title: string,
  { category = 'movie', ...fields }: Partial<InboxEntry> & { category?: Category } = {},
) {
  const payload = toSendPayload({ category, title });
  return deliverEntry(environment.account, {
    senderId: 'blake',
    senderName: 'Blake',
    payload,
    ...fields,
  });
}

async function openInbox() {
  await renderApp(environment);
  await pressTab(/^Inbox/);
}

test('the badge counts entries as they arrive', async () => {
  receiveEntry('Dune');
  await renderApp(environment);
  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
  receiveEntry('Heat');
  expect(await screen.findByRole('tab', { name: 'Inbox, 2 unread' })).toBeVisible();
});

test('a shown entry becomes read and stays marked as new', async () => {
  const entry = receiveEntry('Dune');
  await openInbox();
  await waitFor(() => expect(entry.state).toBe('read'));
  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeVisible();
  expect(screen.getByLabelText('New')).toBeVisible();
});

test('an entry that arrives after leaving the inbox stays unread', async () => {
  await openInbox();
  await screen.findByText('Nothing here yet');
  await pressTab('Library');
  const entry = receiveEntry('Dune');
  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
  await pressTab('People');
  expect(entry.state).toBe('unread');
});

test('an entry that arrives in the background is read only on returning', async () => {
  await openInbox();
  await screen.findByText('Nothing here yet');
  await act(async () => focusManager.setFocused(false));
  const entry = receiveEntry('Dune');
  await screen.findByText('Dune');
  await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
  expect(entry.state).toBe('unread');

  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(entry.state).toBe('read'));
});

test('a linked person’s name replaces the sender’s', async () => {
  environment.savePerson('Mum', 'blake');
  receiveEntry('Dune');
  await openInbox();
  expect(await screen.findByText('Mum sent you a movie')).toBeVisible();
});

test('a thank-you cannot be accepted', async () => {
  receiveEntry('Dune', { kind: 'thanks', verdict: 'loved' });
  await openInbox();
  await screen.findByText('Blake says thanks');
  expect(screen.queryByText('Accept')).toBeNull();
});

test('Accept opens the save sheet with the message as the reason', async () => {
  receiveEntry('Dune', { message: 'See it big' });
  await openInbox();
  await pressButton('Accept Dune');
  expect(await screen.findByLabelText('What did they say?')).toHaveDisplayValue('See it big');
});

test('accepting a duplicate offers no Undo, which would delete the older item', async () => {
  const itemId = environment.saveItem({ title: 'Dune' });
  const entry = receiveEntry('Dune');
  environment.server.addRoute('PATCH', '/inbox/{id}', () => ({
    ...entry,
    state: 'accepted',
    itemId,
    isDuplicate: true,
  }));
  await openInbox();
  await pressButton('Accept Dune');
  await screen.findByText(/You already had Dune/);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a place on a free account leads to the paywall and stays in the inbox', async () => {
  const entry = receiveEntry('Tartine', { category: 'place', state: 'read' });
  await openInbox();
  await pressButton('Accept Tartine, Premium');
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: 'Accept Tartine, Premium' })).toBeVisible();
  expect(entry.state).toBe('read');
});

test('a dismissal that fails brings the entry back', async () => {
  receiveEntry('Dune');
  await openInbox();
  await screen.findByText('Dune');
  await setOnline(environment, false);
  await pressButton('Dismiss Dune');
  await screen.findByText(/Check your connection/);
  expect(await screen.findByRole('button', { name: 'Dismiss Dune' })).toBeVisible();
});

test('older entries load when the end of the list is reached', async () => {
  environment.sharingState.inboxPageSize = 1;
  receiveEntry('Dune', { state: 'read' });
  receiveEntry('Heat', { state: 'read' });
  await openInbox();
  expect(await screen.findByText('Dune')).toBeVisible();
});

test('loaded entries stay visible offline, under a notice', async () => {
  receiveEntry('Dune');
  await openInbox();
  await screen.findByText('Dune');
  await setOnline(environment, false);
  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(screen.getByText('Dune')).toBeVisible();
});

test('a failed load can be retried', async () => {
  receiveEntry('Dune');
  const restoreRoute = environment.server.failRoute(
    'GET',
    '/inbox',
    new HttpError(429, 'rate_limited'),
  );
  await openInbox();
  await screen.findByText('Couldn’t load your inbox');
  restoreRoute();
  await pressButton('Try again');
  expect(await screen.findByText('Dune')).toBeVisible();
});
