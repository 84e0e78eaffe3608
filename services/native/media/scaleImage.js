import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import {fitSize, JPEG_QUALITY} from '../../../logic/media/imageSize';

/**
 * Resolves `{uri, width, height}` of an upright temporary JPEG without metadata.
 * `source` is a URI or a native image reference.
 */
export async function scaleImage(source, maxDimension) {
  const context = ImageManipulator.manipulate(source);
  let original;
  let scaled;
  try {
    original = await context.renderAsync();
    scaled = await context
      .resize(fitSize(original, maxDimension))
      .renderAsync();
    return await scaled.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    [scaled, original, context].forEach((object) => object?.release());
  }
}
