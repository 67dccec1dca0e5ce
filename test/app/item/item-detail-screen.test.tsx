import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { deleteRecord } from '@/domain/edits';
import { pressButton } from '@test/support/render-app';
import { renderLibrary } from '@test/support/render-library';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function openItem(fields: Partial<Parameters<typeof renderLibrary>[0][number]> = {}) {
  const environment = await renderLibrary([{ title: 'Heat', ...fields }], { isPremium: true });
  await pressButton(/^Heat/);
  await screen.findByRole('heading', { name: 'Heat' });
  return environment;
}

async function openEditForm() {
  await pressButton('More actions');
  await pressButton('Edit');
}

it('opens the trailer in the in-app browser', async () => {
  await openItem({ trailerUrl: 'https://example.com/trailer' });
  await pressButton('Trailer');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/trailer');
});

it('names the source of the rating', async () => {
  await openItem({ rating: 8.3, ratingSource: 'omdb.org' });
  expect(screen.getByText(/Rating from omdb\.org/)).toBeOnTheScreen();
});

it('encodes a place’s name and address in its maps link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openItem({ category: 'place', address: '1 A&B Street' });
  await pressButton('Open in Maps');
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=Heat%2C%201%20A%26B%20Street$/));
});

it('adds a season to a show that has none', async () => {
  await openItem({ category: 'tv' });
  await pressButton('Add a season');
  expect(screen.getByRole('checkbox', { name: 'Season 1' })).not.toBeChecked();
});

it('says so when the item is deleted on another phone', async () => {
  const { account } = await openItem();
  account.applyEdits(account.getRecords('item').map(({ id }) => deleteRecord('item', id)));
  expect(await screen.findByText('This item is gone')).toBeOnTheScreen();
});

it('shows a message beside an invalid year', async () => {
  await openItem();
  await openEditForm();
  await userEvent.type(await screen.findByLabelText('Year'), '19x5');
  await pressButton('Save');
  expect(await screen.findByText('Enter a year, like 1999.')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await openItem();
  await openEditForm();
  await userEvent.type(await screen.findByLabelText('Your note'), 'Big screen');
  await pressButton('Back');
  await pressButton('Keep editing');
  await waitFor(() => expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Big screen'));
});

it('focuses the note field on "Add a note"', async () => {
  await openItem();
  await pressButton('Add a note');
  expect(await screen.findByLabelText('Your note')).toHaveProp('autoFocus', true);
});
