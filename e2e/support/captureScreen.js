import path from 'node:path';
import {mkdir, writeFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {listSeriousViolations} from './accessibility';
import {runWithFontScale} from './fontScale';
import {waitForFrames} from './frames';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 100;
const NARROW_VIEWPORT = {width: 320, height: 640};
const LARGE_FONT_SCALE = 2;

/** Returns the first image that equals the previous one, or the last one of an endless animation. */
async function captureStableImage(page) {
  let previousImage;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    await waitForFrames(page);
    const image = await page.screenshot({animations: 'disabled'});
    if (previousImage?.equals(image)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

/**
 * Writes `screenshots/<name>-<variant>.png` for the variants `dark`, `light`,
 * `large-text` and `320`, and expects no serious axe violation in either color
 * scheme. `name` is `<feature>/<screen>`.
 */
export async function captureScreen(page, name) {
  const pathPrefix = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(path.dirname(pathPrefix), {recursive: true});
  const saveImage = async (variant) =>
    writeFile(`${pathPrefix}-${variant}.png`, await captureStableImage(page));

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await saveImage(colorScheme);
    expect
      .soft(await listSeriousViolations(page), `${name}-${colorScheme}`)
      .toEqual([]);
  }

  await runWithFontScale(page, LARGE_FONT_SCALE, () => saveImage('large-text'));

  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveImage('320');
  await page.setViewportSize(viewport);
}

/** Returns a function that waits for `text`, then captures `<feature>/<name>`. */
export function createFeatureCapture(feature) {
  return async (page, text, name) => {
    await page.getByText(text).filter({visible: true}).last().waitFor();
    await captureScreen(page, `${feature}/${name}`);
  };
}
