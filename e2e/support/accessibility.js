/* eslint-env browser */
import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MAX_HTML_LENGTH = 200;

async function injectAxe(frame) {
  if (await frame.evaluate(() => 'axe' in window)) {
    return;
  }
  await frame.evaluate(axe.source);
  // A sandboxed frame has an opaque origin, which no other value matches.
  await frame.evaluate(() =>
    window.axe.configure({allowedOrigins: ['<unsafe_all_origins>']}),
  );
}

/** Returns one line for each element of `page` or its frames with a serious or critical axe violation. */
export async function listSeriousViolations(page) {
  await Promise.all(page.frames().map(injectAxe));
  // Preloading waits for media, and no serious rule that is on by default needs it.
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({resultTypes: ['violations'], preload: false}))
        .violations,
  );
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.slice(0, MAX_HTML_LENGTH)}`),
    );
}
