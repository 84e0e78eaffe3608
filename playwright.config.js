const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/support/prerequisites.mjs');

// Chromium reads only the last --disable-features, so this repeats those of
// Playwright's that matter here. The omnibox pages and the spare renderer
// cost three processes per device.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SpareRendererForSitePerProcess',
  'ThirdPartyStoragePartitioning',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-quic',
    '--disable-sync',
    '--use-fake-device-for-media-stream',
  ],
};

// A journey's page closes before V8's optimizing compilers repay their time.
const JOURNEY_LAUNCH_OPTIONS = {
  ...LAUNCH_OPTIONS,
  args: [
    ...LAUNCH_OPTIONS.args,
    '--js-flags=--no-opt --no-maglev --no-enable-lazy-source-positions',
  ],
};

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
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    {
      name: 'journeys',
      testDir: 'e2e',
      testMatch: '*.e2e.js',
      use: {launchOptions: JOURNEY_LAUNCH_OPTIONS},
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.js',
      timeout: 300_000,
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
