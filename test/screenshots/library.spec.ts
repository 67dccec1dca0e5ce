import { captureScreen } from './support/capture-screen';
import { saveLongItem, saveSampleLibrary } from './support/sample-library';
import { expect, test } from '../e2e/support/fixtures';

test('empty', async ({ user, openApp }) => {
  const page = await openApp(user);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('loading', async ({ user, openApp }) => {
  const page = await openApp(user, {
    configureServices: () => {
      const { open } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.open = function (method: string, url: string) {
        open.call(this, method, url, true);
        if (url.includes('/sync/pull')) this.send = () => {};
      };
    },
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'loading');
});

test('list and grid', async ({ user, openApp }) => {
  await saveSampleLibrary(user);
  const page = await openApp(user);
  await captureScreen(page, 'list');
  await page.getByRole('button', { name: 'Show as grid' }).click();
  await captureScreen(page, 'grid');
  await page.getByLabel('Search your library').fill('zzz');
  await captureScreen(page, 'no-match');
});

const SHEET_BUTTONS = {
  filter: 'Filter',
  sort: 'Sort: Newest first',
  suggestion: 'Pick something for me',
};

for (const [scene, name] of Object.entries(SHEET_BUTTONS)) {
  test(`${scene} sheet`, async ({ user, openApp }) => {
    await saveSampleLibrary(user);
    const page = await openApp(user);
    await page.getByRole('button', { name }).click();
    await captureScreen(page, scene);
  });
}

test('verdict sheet', async ({ user, openApp }) => {
  await saveSampleLibrary(user);
  const page = await openApp(user);
  await page.getByRole('checkbox', { name: 'Mark read: Piranesi' }).click();
  await page.getByRole('radio', { name: 'Loved it' }).click();
  await captureScreen(page, 'verdict');
});

test('multi-select', async ({ user, openApp }) => {
  await saveSampleLibrary(user);
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Select items' }).click();
  for (const name of [/^Past Lives/, /^Piranesi/])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'selection');
  await page.getByRole('button', { name: 'Check off' }).click();
  await captureScreen(page, 'undo-toast');
});

test('long text', async ({ user, openApp }) => {
  await saveLongItem(user);
  await captureScreen(await openApp(user), 'long-text');
});
