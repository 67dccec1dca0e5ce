import { captureScreen } from './support/capture-screen';
import { saveLongItem, saveSampleLibrary } from './support/sample-library';
import { test } from '../e2e/support/fixtures';

const ITEM_NAMES = { show: /^Severance/, 'two-recommenders': /^Past Lives/, typed: /^That film/ };

for (const [scene, name] of Object.entries(ITEM_NAMES)) {
  test(scene, async ({ user, openApp }) => {
    await saveSampleLibrary(user);
    const page = await openApp(user);
    await page.getByRole('button', { name }).click();
    await captureScreen(page, scene);
  });
}

test('finished', async ({ user, openApp }) => {
  await saveSampleLibrary(user);
  const page = await openApp(user);
  await page.getByRole('button', { name: /^Blue/ }).click();
  await captureScreen(page, 'finished');
  await page.getByRole('button', { name: /^Finished/ }).click();
  await captureScreen(page, 'finished-date');
});

test('menu and edit', async ({ user, openApp }) => {
  await saveSampleLibrary(user);
  const page = await openApp(user);
  await page.getByRole('button', { name: /^That film/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen(page, 'menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Year').fill('19x5');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'edit-invalid');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'edit-discard');
});

test('long text', async ({ user, openApp }) => {
  await saveLongItem(user);
  const page = await openApp(user);
  await page.getByRole('button', { name: /^The Life/ }).click();
  await captureScreen(page, 'long-text');
  await page.getByRole('link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-text-scrolled');
});
