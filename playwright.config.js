const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/support/prerequisites.mjs');

module.exports = defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  retries: 0,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    {name: 'journeys', testDir: 'e2e', testMatch: '*.e2e.js'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.js',
      use: {deviceScaleFactor: 2},
    },
    {
      name: 'benchmarks',
      testDir: 'bench',
      testMatch: '*.bench.js',
      timeout: 900_000,
      workers: 1,
    },
  ],
});
