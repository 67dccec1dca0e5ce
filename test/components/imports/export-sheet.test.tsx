import { screen, waitFor } from '@testing-library/react-native';

import { createItem } from '@/domain/items';
import { createEmptyLibrary } from '@/domain/library';
import { createId } from '@/lib/create-id';
import {
  createEnvironment,
  pressButton,
  pressTab,
  renderApp,
  setOnline,
} from '@test/support/render-app';

async function openExportSheet() {
  const environment = createEnvironment();
  const library = createEmptyLibrary(environment.account.user.id);
  environment.account.applyEdits(
    createItem(library, { id: createId(), category: 'movie', title: 'Heat' }),
  );
  await renderApp(environment);
  await screen.findByText('Heat');
  await pressTab('Settings');
  await pressButton(/^Export, /);
  return environment;
}

it.each([
  ['Full backup', /^sayso-\d{4}-\d\d-\d\d\.json$/],
  ['Spreadsheet', /^sayso-\d{4}-\d\d-\d\d\.csv$/],
])('shares the %s while offline', async (title, fileName) => {
  const environment = await openExportSheet();
  const { files, sharing } = environment.services;
  await setOnline(environment, false);

  await pressButton(new RegExp(`^${title}`));

  await waitFor(() => expect(sharing.sharedFiles[0]?.name).toMatch(fileName));
  expect([...files.contents.values()]).toEqual([expect.stringContaining('"Heat"')]);
});

it('stays open and says so when the file cannot be written', async () => {
  const { services } = await openExportSheet();
  jest.spyOn(services.files, 'createTextFile').mockRejectedValue(new Error('No space left'));

  await pressButton(/^Full backup/);

  expect(await screen.findByText(/couldn’t be made/)).toBeOnTheScreen();
});
