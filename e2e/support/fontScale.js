/* eslint-env browser */
import {listFrameBodies} from './frames';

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

/** Scales the text that inherits its size from a frame's `body`, and returns a function that undoes it. */
function scaleFrameBody(body, fontScale) {
  body.style.fontSize = `calc(${getComputedStyle(body).fontSize} * ${fontScale})`;
  return () => body.style.removeProperty('font-size');
}

/** Zooms the rich-text input, which reverts a style on its children, and returns a function that undoes it. */
function scaleRichTextInput(fontScale) {
  const styleElement = document.createElement('style');
  styleElement.textContent = `[contenteditable] {zoom: ${fontScale}}`;
  document.head.append(styleElement);
  return () => styleElement.remove();
}

/**
 * Awaits `task` while the text on `page` is `fontScale` times its size.
 * `useWindowDimensions().fontScale` stays 1.
 */
export async function runWithFontScale(page, fontScale, task) {
  const frameBodies = await listFrameBodies(page);
  const restoreHandles = await Promise.all([
    page.evaluateHandle(scaleTextElements, fontScale),
    page.evaluateHandle(scaleRichTextInput, fontScale),
    ...frameBodies.map((body) =>
      body.evaluateHandle(scaleFrameBody, fontScale),
    ),
  ]);
  await task();
  for (const restoreHandle of restoreHandles) {
    await restoreHandle.evaluate((restoreText) => restoreText());
  }
}
