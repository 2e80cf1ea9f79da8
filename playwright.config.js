const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./dev/node/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 8099);

module.exports = defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
  },
  webServer: { command: `node dev/node/previewServer.js ${port}`, port },
  projects: [
    { name: 'browser', testDir: 'tests/e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: '*.spec.js',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
