// Retakes the screenshots in docs/images/ on a tour of the browser preview.
import type { Page } from 'playwright-core';

import { clickButton } from './preview/clickButton';
import { runInPreview } from './preview/runInPreview';
import { selectPanelOption } from './preview/selectPanelOption';

/** Longer than any screen or sheet transition. */
const TRANSITION_MS = 800;
/** Refills the waterfall at real speed after a fast-forward. */
const WATERFALL_REFILL_MS = 5000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  const path = `docs/images/${name}.png`;
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path });
  console.log(path);
}

async function decodeUntil(page: Page, word: string): Promise<void> {
  await selectPanelOption(page, 'Pace', '10 times, silent');
  await page.getByText(word, { exact: true }).first().waitFor();
  await selectPanelOption(page, 'Pace', 'Real time');
  await page.waitForTimeout(WATERFALL_REFILL_MS);
}

async function runTour(page: Page): Promise<void> {
  await page.goto('/');
  await clickButton(page, 'Start');
  await decodeUntil(page, 'BOSTON');
  await saveScreenshot(page, 'decode');
}

void runInPreview(runTour);
