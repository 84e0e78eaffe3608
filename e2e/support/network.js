const offlineScriptsByPage = new WeakMap();

function getAppUrlPattern(page) {
  return `${new URL(page.url()).origin}/**`;
}

// The offline emulation does not affect Node. Unlike route.fetch(), Node's
// fetch() does not reject when the test ends and closes the context.
async function serveAppFile(route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: Buffer.from(await response.arrayBuffer()),
  });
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
  // Without waiting, a running serveAppFile would fulfill an already continued request.
  await page.context().unrouteAll({behavior: 'wait'});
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
