import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, pressTab } from '@test/support/render-app';
import { renderLibrary } from '@test/support/render-library';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

async function openFinishedDateSheet() {
  const environment = await renderLibrary([
    { title: 'Heat', status: 'done', doneAt: '2020-03-20T12:00:00Z' },
  ]);
  await pressButton(/^Heat/);
  await pressButton(/^Finished/);
  return environment;
}

it('announces the title of a sheet that opens', async () => {
  await renderLibrary([]);
  await pressTab('People');
  await pressButton('Add a person');
  expect(announce).toHaveBeenCalledWith('Add a person');
});

it('announces the error of a field', async () => {
  await renderLibrary([]);
  await pressTab('People');
  await pressButton('Add a person');
  await pressButton('Add');
  await waitFor(() => expect(announce).toHaveBeenCalledWith('Enter a name.'));
});

it('hides a sheet from screen readers while another sheet covers it', async () => {
  await renderLibrary([], { isPremium: true });
  await pressTab('Lists');
  await pressButton('New goal');
  await pressButton(/^Finish by/);
  expect(screen.queryByRole('heading', { name: 'New goal' })).not.toBeOnTheScreen();
});

it('labels the notifications switch', async () => {
  await renderLibrary([]);
  await pressTab('Settings');
  expect(await screen.findByRole('switch')).toHaveAccessibleName(/^Notifications/);
});

it('marks the selected day of the calendar as checked', async () => {
  await openFinishedDateSheet();
  expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(/March.*2020/);
});

it('reaches the previous month of the calendar through a labelled button', async () => {
  const { account } = await openFinishedDateSheet();
  await pressButton('Previous month');
  await userEvent.press(await screen.findByRole('radio', { name: /February 14, 2020/ }));
  await waitFor(() => expect(account.getRecords('item')[0]?.doneAt).toMatch(/^2020-02-1/));
});
