import { screen, userEvent, waitFor } from '@testing-library/react-native';

import * as itemRowModule from '@/components/library/item-row';
import { deleteRecord } from '@/domain/edits';
import { pressButton, pressTab } from '@test/support/render-app';
import { renderLibrary, SAM_ID } from '@test/support/render-library';

async function pressCheckbox(title: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name: `Mark watched: ${title}` }));
}

it('shows only the items of the selected category', async () => {
  await renderLibrary([{ title: 'Heat' }, { title: 'Piranesi', category: 'book' }]);
  await pressTab('Books');
  expect(await screen.findByRole('button', { name: /^Piranesi/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Heat/ })).not.toBeOnTheScreen();
});

it('offers to clear a search that matches nothing', async () => {
  await renderLibrary([{ title: 'Heat' }]);
  await userEvent.type(await screen.findByLabelText('Search your library'), 'zzz');
  await pressButton('Show everything');
  expect(await screen.findByRole('button', { name: /^Heat/ })).toBeOnTheScreen();
});

it('renders only the changed row on a check-off', async () => {
  const renderRow = jest.spyOn(itemRowModule, 'ItemRow');
  await renderLibrary([{ title: 'Heat' }, { title: 'Alien' }, { title: 'Fargo' }]);
  await screen.findByText('Fargo');
  renderRow.mockClear();
  await pressCheckbox('Alien');
  expect(new Set(renderRow.mock.calls.map(([{ item }]) => item.title))).toEqual(new Set(['Alien']));
  renderRow.mockRestore();
});

it('undoes a check-off from its toast', async () => {
  await renderLibrary([{ title: 'Heat' }]);
  await pressCheckbox('Heat');
  await pressButton('Undo');
  expect(screen.getByRole('checkbox', { name: /Heat/ })).not.toBeChecked();
});

it('saves the verdict chosen after a check-off', async () => {
  const { account } = await renderLibrary([{ title: 'Heat', recommenderId: SAM_ID }]);
  await pressCheckbox('Heat');
  await userEvent.press(await screen.findByRole('radio', { name: 'Loved it' }));
  await waitFor(() => expect(account.getRecords('item')[0]?.verdict).toBe('loved'));
});

it('shows a place with a lock instead of a checkbox after Premium ends', async () => {
  await renderLibrary([{ title: 'Zuni Café', category: 'place' }]);
  expect(await screen.findByRole('img', { name: 'Premium' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('requests a store review once in ten check-offs', async () => {
  const { services } = await renderLibrary([{ title: 'Heat' }]);
  const requestReview = jest.spyOn(services.storeReview, 'requestReview');
  for (let pressCount = 0; pressCount < 20; pressCount++) await pressCheckbox('Heat');
  expect(requestReview).toHaveBeenCalledTimes(1);
});

it('closes the verdict sheet when the item is deleted on another phone', async () => {
  const { account } = await renderLibrary([{ title: 'Heat', recommenderId: SAM_ID }]);
  await pressCheckbox('Heat');
  await waitFor(() => expect(account.getRecords('item')[0]?.status).toBe('done'));
  account.applyEdits(account.getRecords('item').map(({ id }) => deleteRecord('item', id)));
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

it('asks before deleting many items', async () => {
  await renderLibrary(['Heat', 'Alien', 'Fargo', 'Jaws', 'Ran'].map((title) => ({ title })));
  await pressButton('Select items');
  await pressButton('Select all');
  await pressButton('Delete');
  await pressButton('Delete 5 items');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
