const offlineScriptsByPage = new WeakMap();

function getAppUrlPattern(page) {
  return `${new URL(page.url()).origin}/**`;
}

// route.fetch() runs in Node, which the offline emulation does not affect.
async function serveAppFile(route) {
  await route.fulfill({response: await route.fetch()});
}

// After a reload, Chromium still fails requests but resets navigator.onLine to true.
function overrideOnlineStatus() {
  Object.defineProperty(navigator, 'onLine', {
    value: false,
    configurable: true,
  });
}

function restoreOnlineStatus() {
  if (Object.hasOwn(navigator, 'onLine')) {
    delete navigator.onLine;
    window.dispatchEvent(new Event('online'));
  }
}

/**
 * Disconnects the device of `page`. The app's own files stay available, as on a
 * phone, so `page.reload()` imitates an app that is killed and reopened.
 */
export async function goOffline(page) {
  offlineScriptsByPage.set(
    page,
    await page.addInitScript(overrideOnlineStatus),
  );
  await page.context().route(getAppUrlPattern(page), serveAppFile);
  // A routed document needs this permission to reach the emulators on loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
  // setOffline() fails only new requests. This aborts Firestore's open streams.
  await page.evaluate(() => window.stop());
}

/** Reconnects a device that `goOffline` disconnected. */
export async function goOnline(page) {
  await offlineScriptsByPage.get(page).dispose();
  await page.context().setOffline(false);
  await page.context().unroute(getAppUrlPattern(page), serveAppFile);
  await page.evaluate(restoreOnlineStatus);
}

/** Delays Firestore's new listeners until the returned function is called. */
export async function delayListeners(page) {
  let resumeListeners;
  const resumption = new Promise((resolve) => (resumeListeners = resolve));
  await page.route('**/Listen/channel*', async (route) => {
    await resumption;
    await route.fallback();
  });
  return resumeListeners;
}
