import { captureScreen } from './support/capture-screen';
import { expect, openTab, test } from '../e2e/support/fixtures';
import { chooseFile, openImport } from '../e2e/support/imports';

const GOODREADS_CSV = [
  'Book Id,Title,Author,Exclusive Shelf,Date Added,Private Notes',
  '901,Piranesi,Susanna Clarke,to-read,2024/03/15,',
  '902,Pachinko,Min Jin Lee,read,2024/02/11,',
  '903,Dune,Frank Herbert,read,2023/12/24,',
  '903,Dune,Frank Herbert,read,2023/12/24,',
  '904,,Ursula K. Le Guin,to-read,2023/11/02,',
  `905,${'A very long title that goes on and on '.repeat(6)},Anonymous,to-read,2023/10/01,`,
  '906,The Allotment Year,Noor Haddad,to-read,2023/09/09,',
].join('\n');

test('from the start to the review list', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openImport(page);
  await captureScreen(page, 'start');

  await chooseFile(page, 'goodreads_library_export.csv', GOODREADS_CSV);
  await expect(page.getByText('First rows')).toBeVisible();
  await captureScreen(page, 'preview');

  const jobUrl = /\/imports\/[\w-]{36}$/;
  await page.route(jobUrl, async (route) => {
    const response = await route.fetch();
    const progress = { state: 'running', total: 912, added: 584, skipped: 15, summary: null };
    await route.fulfill({ response, json: { ...(await response.json()), ...progress } });
  });
  await page.getByRole('button', { name: 'Import 7 rows' }).click();
  await expect(page.getByText(/of 912 rows/)).toBeVisible();
  await captureScreen(page, 'progress');

  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByRole('button', { name: /^Review/ })).toBeVisible();
  await captureScreen(page, 'summary');

  await page.getByRole('button', { name: /^Review/ }).click();
  await captureScreen(page, 'review');
});

test('pasted notes', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openImport(page);
  await page.getByRole('button', { name: 'Paste notes' }).click();
  await captureScreen(page, 'paste');

  await page.getByLabel('Your notes').fill('- Heat (1995) - from Sam\nRestaurants:\n- Bufalina');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('First rows')).toBeVisible();
  await captureScreen(page, 'notes-preview');
});

test('a refused file and an upload that waits', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openImport(page);
  await chooseFile(page, 'films.csv', 'Title,Year\n"Heat,1995\nAlien,1979\n');
  await expect(page.getByText('That file can’t be imported')).toBeVisible();
  await captureScreen(page, 'refused');

  await page.getByRole('button', { name: 'Start over' }).click();
  await page.route('**/api/v1/imports', (route) => route.abort());
  await chooseFile(page, 'films.csv', 'Title\nHeat');
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await captureScreen(page, 'offline');
});

test('export', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Heat' });
  const page = await openApp(user);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Export, / }).click();
  await captureScreen(page, 'export');
});
