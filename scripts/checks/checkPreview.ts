// Decodes, reloads and autocorrects in the browser preview, with no network.
import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { clickButton } from '@/scripts/preview/clickButton';
import { runInPreview } from '@/scripts/preview/runInPreview';

/** The station that calls CQ in the default scenario. */
const EXPECTED_CALLSIGN = /DL4KCA/;

async function checkPreview(page: Page, origin: string): Promise<void> {
  const externalUrls: string[] = [];
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.context().route(
    (url) => url.origin !== origin,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );

  await page.goto('/');
  await clickButton(page, 'Start');
  await page.getByText(EXPECTED_CALLSIGN).first().waitFor();
  await clickButton(page, 'Stop');
  await page.getByRole('button', { name: 'Start' }).waitFor();

  await page.reload();
  await clickButton(page, 'Recordings');
  await clickButton(page, EXPECTED_CALLSIGN);
  await clickButton(page, 'Autocorrect');
  await page.getByRole('heading', { name: 'Corrected' }).waitFor();

  assert.deepEqual(pageErrors, [], 'The page threw errors');
  assert.deepEqual(externalUrls, [], 'The page made external requests');
  console.log('The preview decodes, saves and autocorrects offline.');
}

void runInPreview(checkPreview);
