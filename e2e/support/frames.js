/** Returns a locator of the body of each visible frame whose HTML the app supplies, such as an article. */
export async function listFrameBodies(page) {
  const frames = await page.locator('iframe[srcdoc]:visible').all();
  // The initial document of a loading frame has an empty body.
  return frames.map((frame) => frame.contentFrame().locator('body:has(*)'));
}

/** Waits for the content and fonts of those frames, which reload when the color scheme changes. */
export async function waitForFrames(page) {
  for (const body of await listFrameBodies(page)) {
    await body.evaluate(({ownerDocument}) => ownerDocument.fonts.ready);
  }
}
