// Renders the app's icons and splash image into assets/images/.
import { CANVAS_SIZE, drawIcons } from './icons/drawIcons';
import { launchChromium } from './preview/launchChromium';

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE },
    });
    for (const [name, svg] of Object.entries(drawIcons())) {
      const path = `assets/images/${name}.png`;
      await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
      await page.screenshot({ path, omitBackground: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
