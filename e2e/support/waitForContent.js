/* eslint-env browser */
import {expect} from '@playwright/test';

const IDLE_DURATION_MS = 200;

/** Runs in the page, and resolves once no node has been added or removed for `durationMs`. */
function waitForIdleDocument(durationMs) {
  return new Promise((resolve) => {
    let timer = setTimeout(stopObserving, durationMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(stopObserving, durationMs);
    });
    function stopObserving() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, {childList: true, subtree: true});
  });
}

/** Waits until `page` has stopped rendering and shows no skeleton. */
export async function waitForContent(page) {
  const skeletons = page
    .getByLabel('Loading', {exact: true})
    .filter({visible: true});

  await expect
    .poll(async () => {
      await page.evaluate(waitForIdleDocument, IDLE_DURATION_MS);
      return skeletons.count();
    }, `skeletons on ${page.url()}`)
    .toBe(0);
}
