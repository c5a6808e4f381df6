const {defineConfig} = require('@playwright/test');

const port = process.env.PORT ?? 5201;
const url = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.e2e.js',
  outputDir: 'build/e2e',
  fullyParallel: true,
  workers: '50%',
  // A busy machine can drop a pointer event; a retried test is still listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 300000,
  expect: {timeout: 20000},
  use: {
    actionTimeout: 30000,
    baseURL: url,
    launchOptions: require('./scripts/chromium.cjs'),
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    viewport: {width: 390, height: 844},
  },

  webServer: {
    command: `npx webpack serve --mode production --port ${port} --no-hot --no-web-socket-server`,
    url,
    reuseExistingServer: true,
    timeout: 300000,
  },
});
