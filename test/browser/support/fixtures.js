import { test as base, expect } from '@playwright/test';

import { cameraOptions } from './chromium';
import { writeCoinVideo } from './coin-video';
import { Driver } from './driver';

/** Runs a test on a page, and fails it on anything that reaches the console. */
async function drive(page, run) {
  const app = new Driver(page);
  page.on('pageerror', (error) => app.complaints.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      app.complaints.push(`${message.text()} ${message.location().url}`);
    }
  });
  await run(app);
  expect(app.complaints).toEqual([]);
}

export const test = base.extend({
  app: ({ page }, run) => drive(page, run),

  grooveMm: [4.5, { option: true }],
  textZoom: [1, { option: true }],

  /** The app in a browser whose camera sees a US quarter in a groove `grooveMm` deep. */
  async cameraApp({ playwright, grooveMm, textZoom }, run, testInfo) {
    const video = writeCoinVideo(testInfo.outputPath('coin.y4m'), grooveMm);
    const browser = await playwright.chromium.launch(
      cameraOptions(video, `--blink-settings=defaultFontSize=${16 * textZoom}`),
    );
    const context = await browser.newContext({ permissions: ['camera'] });
    await drive(await context.newPage(), run).finally(() => browser.close());
  },
});

export { expect };
