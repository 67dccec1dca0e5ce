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

test('a second tap reaches no control while a sheet closes', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isPremium: true }));
  await openTab(page, 'Lists');
  await getButton(page, 'New goal').click();
  const submitButton = getButton(page, 'Set goal');
  await submitButton.click({ trial: true });
  const isControlHit = await submitButton.evaluate(async (button: HTMLElement) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    while (!button.closest('[aria-hidden="true"]')) await new Promise(requestAnimationFrame);
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    return Boolean(target?.closest('[role="button"], [role="tab"]'));
  });
  expect(isControlHit).toBe(false);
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
