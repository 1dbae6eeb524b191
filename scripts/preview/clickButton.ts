import type { Page } from 'playwright-core';

/** Of several matches, clicks the last, which is in the topmost overlay. */
export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
