const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./e2e/chromium');

const PORT = 4183;
const VITE_CONFIG = '--config dev/browser/vite.config.mts';

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions,
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.js' },
  ],
  webServer: {
    command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG} --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 180_000,
  },
});
