// Renders assets/icon/ to the app icons and launch logos in android/ and ios/.
// Usage: node scripts/renderIcons.mjs <path of the Chromium executable>
import {readFile} from 'node:fs/promises';

import {chromium} from '@playwright/test';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Streamside/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [1, 2, 3];

// The visible area is the central 72 units of the 108-unit canvas.
const CROP_CSS = 'svg {scale: 1.5}';
const CIRCLE_CSS = 'svg {clip-path: circle(33.33%)}';

const ANDROID_IMAGES = [
  {type: 'mipmap', name: 'ic_launcher', size: 48, css: CROP_CSS + CIRCLE_CSS},
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    size: 108,
    css: '#foreground {display: none}',
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    css: '#background {display: none}',
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    size: 108,
    source: 'monochrome',
  },
  // A 160 dp circle on Android's 288 dp splash icon canvas.
  {
    type: 'drawable',
    name: 'splashscreen_logo',
    size: 288,
    css: `${CIRCLE_CSS} svg {scale: calc(240 / 288)}`,
  },
];

async function renderImage(page, {path, size, source = 'icon', css = ''}) {
  const svg = await readFile(`assets/icon/${source}.svg`, 'utf8');
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>svg {position: fixed; inset: 0} ${css}</style>${svg}`,
  );
  await page.screenshot({path, omitBackground: true});
}

const browser = await chromium.launch({executablePath: process.argv[2]});
const page = await browser.newPage();

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const {type, name, size, source, css} of ANDROID_IMAGES) {
    const path = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
    await renderImage(page, {path, size: size * scale, source, css});
  }
}
for (const scale of IOS_SCALES) {
  await renderImage(page, {
    path: `${IOS_ASSETS}/SplashScreenLogo.imageset/logo@${scale}x.png`,
    size: 160 * scale,
    css: CROP_CSS + CIRCLE_CSS,
  });
}
await renderImage(page, {
  path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  size: 1024,
  css: CROP_CSS,
});

await browser.close();
