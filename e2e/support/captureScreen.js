import path from 'node:path';
import {mkdir, writeFile} from 'node:fs/promises';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 100;

/** Returns the first image that equals the previous one, or the last one of an endless animation. */
async function captureStableImage(page) {
  let previousImage;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const image = await page.screenshot({animations: 'disabled'});
    if (previousImage?.equals(image)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

/** Writes `screenshots/<name>-light.png` and `-dark.png`. `name` is `<feature>/<screen>`. */
export async function captureScreen(page, name) {
  const pathPrefix = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(path.dirname(pathPrefix), {recursive: true});
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await writeFile(
      `${pathPrefix}-${colorScheme}.png`,
      await captureStableImage(page),
    );
  }
}
