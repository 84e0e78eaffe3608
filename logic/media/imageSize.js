export const JPEG_QUALITY = 0.8;

/** Returns the size scaled down, in proportion, so that neither side exceeds `maxDimension`. */
export function fitSize({width, height}, maxDimension) {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
