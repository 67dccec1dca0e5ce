import path from 'node:path';

import { test, type Page } from '@playwright/test';

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

// Reanimated animates from JavaScript, so Playwright cannot detect the end of a transition.
const RESIZE_DELAY_MS = 700;
const THEME_DELAY_MS = 250;

/**
 * Writes the page's current state to screenshots/<spec file>/<name>-<width>-<scheme>.png, for each
 * device in dark and light. It leaves the page at 390 wide, in light.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const directory = path.join('screenshots', path.basename(test.info().file, '.spec.ts'));
  const devTools = await page.context().newCDPSession(page);

  for (const { viewport, insets } of DEVICES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RESIZE_DELAY_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_DELAY_MS);
      await page.screenshot({ path: `${directory}/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}
