import {test as baseTest, expect} from '@playwright/test';
import {DEFAULT_TIME_ZONE} from '../../dev/seed/members.mjs';
import {createConsoleMonitor} from './consoleMonitor';
import {startPreviewServer} from './previewServer';

// The status bar and home indicator of a 390 x 844 iPhone.
const SAFE_AREA_INSETS = {top: 47, bottom: 34};

async function emulateSafeArea(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
}

export const test = baseTest.extend({
  timezoneId: DEFAULT_TIME_ZONE,

  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    {scope: 'worker'},
  ],

  baseURL: ({previewUrl}, provide) => provide(previewUrl),

  consoleMonitor: async ({}, provide) => {
    const consoleMonitor = createConsoleMonitor();
    await provide(consoleMonitor);
    expect(
      consoleMonitor.getUnexpectedMessages(),
      'page errors, console errors and console warnings',
    ).toEqual([]);
  },

  page: async ({page, consoleMonitor}, provide) => {
    consoleMonitor.watchContext(page.context());
    await emulateSafeArea(page);
    await provide(page);
  },

  /** Returns a blank page with its own storage. With `now`, its clock runs from that time. */
  openDevice: async (
    {browser, consoleMonitor, timezoneId, viewport: defaultViewport},
    provide,
  ) => {
    const contexts = [];

    await provide(
      async ({timeZone = timezoneId, now, viewport = defaultViewport} = {}) => {
        const context = await browser.newContext({
          timezoneId: timeZone,
          viewport,
        });
        contexts.push(context);
        consoleMonitor.watchContext(context);
        if (now !== undefined) {
          await context.clock.install({time: now});
        }
        const page = await context.newPage();
        await emulateSafeArea(page);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
  },
});
