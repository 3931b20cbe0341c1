const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/browser/support/chromium');

const PORT = Number(process.env.TEST_PORT ?? 8317);

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    cwd: __dirname,
    url: `http://127.0.0.1:${PORT}`,
  },
});
