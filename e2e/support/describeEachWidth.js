import {captureScreen} from './captureScreen';
import {test} from './fixtures';

const SCREEN_SIZES = [
  {suffix: '', viewport: {width: 390, height: 844}},
  {suffix: '-320', viewport: {width: 320, height: 640}},
];

/**
 * Declares the screenshot tests of `feature` for the usual and the narrowest
 * phone. `declareTests` receives `captureWhenVisible(page, text, name)`.
 */
export function describeEachWidth(feature, declareTests) {
  for (const {suffix, viewport} of SCREEN_SIZES) {
    test.describe(`${viewport.width} points wide`, () => {
      test.use({viewport});
      declareTests(async (page, text, name) => {
        await page.getByText(text).last().waitFor();
        await captureScreen(page, `${feature}/${name}${suffix}`);
      });
    });
  }
}
