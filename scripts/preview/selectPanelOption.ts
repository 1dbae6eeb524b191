import type { Page } from 'playwright-core';

/** Opens the dev panel over a phone-size page, selects, and closes it. */
export async function selectPanelOption(
  page: Page,
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  await page.goto('/#panel');
  await page
    .getByRole('combobox', { name: fieldLabel })
    .selectOption({ label: optionLabel });
  await page.getByRole('link', { name: 'Back to the app' }).click();
}
