import type { Page } from 'playwright-core';

import { DOUBLE_TAP_INTERVAL_MS } from '@/core/input/DoubleTapGuard';

/** Of several matches, clicks the last, which is in the topmost overlay. */
export async function clickButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page.getByRole('button', { name, exact: true }).last().click();
}
