// Retakes the screenshots in docs/images/ on a tour of the browser preview.
import type { Page } from 'playwright-core';

import { clickButton } from './preview/clickButton';
import { runInPreview } from './preview/runInPreview';
import { selectPanelOption } from './preview/selectPanelOption';

/** Longer than any screen or sheet transition. */
const TRANSITION_MS = 800;
const TOAST_DURATION_MS = 3500;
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

async function enterOwnCall(page: Page): Promise<void> {
  await clickButton(page, 'Settings');
  await page.getByLabel('Your call sign').fill('W9XYZ');
  await saveScreenshot(page, 'settings');
  await clickButton(page, 'Back');
}

async function answerStation(page: Page): Promise<void> {
  await clickButton(page, 'Start');
  await decodeUntil(page, 'BOSTON');
  await saveScreenshot(page, 'decode');
  await page.getByText('<SK>', { exact: true }).waitFor();
  await selectPanelOption(page, 'Scenario', 'Band noise only');
  await clickButton(page, /^DL4KCA, /);
  await saveScreenshot(page, 'station');
  await clickButton(page, 'Reply');
  await saveScreenshot(page, 'reply');
  await clickButton(page, 'Send answer');
  await page.getByRole('button', { name: 'Send exchange' }).waitFor();
  await saveScreenshot(page, 'contact');
  await clickButton(page, 'End contact');
  await clickButton(page, 'Stop');
}

async function logStations(page: Page): Promise<void> {
  for (const callsign of ['K1ABC', 'DL4KCA']) {
    await page.getByLabel('Decode tab').click();
    await clickButton(page, new RegExp(`^${callsign}, `));
    await clickButton(page, 'Log contact');
    await page.getByLabel('Frequency', { exact: true }).fill('14025');
    await saveScreenshot(page, 'editor');
    await clickButton(page, 'Save contact');
    await page.waitForTimeout(TOAST_DURATION_MS);
  }
  await saveScreenshot(page, 'logbook');
}

async function callCq(page: Page): Promise<void> {
  await page.getByLabel('Send tab').click();
  await page.getByRole('textbox').fill('CQ CQ DE W9XYZ W9XYZ K');
  await clickButton(page, 'Send message');
  await saveScreenshot(page, 'send');
  await clickButton(page, 'Stop sending');
}

async function correctWeakSignal(page: Page): Promise<void> {
  await page.getByLabel('Decode tab').click();
  await selectPanelOption(page, 'Scenario', 'Weak and hand-sent');
  await clickButton(page, 'Start');
  await decodeUntil(page, 'LONDON');
  await clickButton(page, 'Stop');
  await clickButton(page, 'Recordings');
  await page.getByRole('button', { name: /UTC/ }).first().click();
  await clickButton(page, 'Autocorrect');
  await page.getByRole('button', { name: 'Run Autocorrect again' }).waitFor();
  await page.waitForTimeout(TOAST_DURATION_MS);
  await saveScreenshot(page, 'autocorrect');
}

async function runTour(page: Page): Promise<void> {
  await page.goto('/');
  await enterOwnCall(page);
  await answerStation(page);
  await logStations(page);
  await callCq(page);
  await correctWeakSignal(page);
}

void runInPreview(runTour);
