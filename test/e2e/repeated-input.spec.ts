import { expect, openTab } from './support/fixtures';
import { getButton, sendThroughApi, test } from './support/sharing';

test('pressing Return twice creates one ranked list', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isPremium: true }));
  await openTab(page, 'Lists');
  await getButton(page, 'New ranked list').click();
  await page.getByLabel('List name').fill('Best');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Best, 0 items')).toHaveCount(1);
});

test('a double tap on Dismiss hides one entry', async ({ alex, blake, openApp }) => {
  for (const title of ['Heat', 'Alien']) {
    await sendThroughApi(alex, blake, { payload: { category: 'movie', title } });
  }
  const page = await openApp(blake);
  await openTab(page, 'Inbox');
  // Timed in the page, because on a slow machine two remote clicks would be separate taps.
  await getButton(page, 'Dismiss Alien').evaluate((button: HTMLElement) => {
    button.click();
    document.querySelector<HTMLElement>('[aria-label="Dismiss Heat"]')?.click();
  });
  await expect(page.getByText('Dismissed Alien')).toBeVisible();
  await expect(getButton(page, 'Dismiss Heat')).toBeVisible();
});
