import type { Page } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { startPreviewServer } from './startPreviewServer';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 120_000;
/** The first load builds the bundle. */
const LOAD_TIMEOUT_MS = 600_000;

/**
 * Passes `run` a phone-size page with an empty profile, on which `goto('/')`
 * opens the app. The server and the browser are stopped afterwards.
 */
export async function runInPreview(
  run: (page: Page, origin: string) => Promise<void>,
): Promise<void> {
  const server = await startPreviewServer();
  try {
    const browser = await launchChromium();
    try {
      const page = await browser.newPage({
        baseURL: server.origin,
        viewport: PHONE_VIEWPORT,
        deviceScaleFactor: 2,
      });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
      await run(page, server.origin);
    } finally {
      await browser.close();
    }
  } finally {
    await server.stop();
  }
}
