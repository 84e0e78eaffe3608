/* eslint-env browser */

/**
 * Multiplies the size of each text by `fontScale`, as a phone's text size
 * setting does. It runs in the page, and returns a function that undoes it.
 */
function scaleTextElements(fontScale) {
  // react-native-web drops these two props, so they are read from React's tree.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith('__reactFiber$'),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return props.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const changes = [
    ...document.querySelectorAll('[dir=auto], [dir=auto] *'),
  ].map((element) => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    return {
      element,
      originalStyle: {
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      },
      scaledStyle: {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      },
    };
  });

  for (const {element, scaledStyle} of changes) {
    Object.assign(element.style, scaledStyle);
  }
  return () => {
    for (const {element, originalStyle} of changes) {
      Object.assign(element.style, originalStyle);
    }
  };
}

/**
 * Awaits `task` while the text on `page` is `fontScale` times its size. It does not
 * scale frames or the rich-text input, and `useWindowDimensions().fontScale` stays 1.
 */
export async function runWithFontScale(page, fontScale, task) {
  const restoreHandle = await page.evaluateHandle(scaleTextElements, fontScale);
  await task();
  await restoreHandle.evaluate((restoreText) => restoreText());
}
