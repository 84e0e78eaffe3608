/** An A5 page. Lengths are in points. */
export const PAGE = {width: 420, height: 595, margin: 54};
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const PHOTO_GAP = 6;

const MAX_PHOTO_HEIGHT = 234;
const PHOTOS_PER_ROW = 2;
const MAX_PHOTO_PIXELS = 1200;
const FULL_RESOLUTION_PHOTO_COUNT = 30;

/** Returns each photo's longest side in pixels, so that the total pixel count in memory is bounded. */
export function getPhotoDimension(photoCount) {
  const scale = Math.min(
    1,
    Math.sqrt(FULL_RESOLUTION_PHOTO_COUNT / photoCount),
  );
  return Math.round(MAX_PHOTO_PIXELS * scale);
}

function layOutRow(photos) {
  const ratios = photos.map(({width, height}) => width / height);
  const ratioSum = ratios.reduce((sum, ratio) => sum + ratio);
  const availableWidth = TEXT_WIDTH - PHOTO_GAP * (photos.length - 1);
  const height = Math.min(MAX_PHOTO_HEIGHT, availableWidth / ratioSum);
  return photos.map(({base64}, index) => ({
    base64,
    width: height * ratios[index],
    height,
  }));
}

/** Returns rows of uncropped `photos`, sized in points. Those of a row have one height. */
export function layOutPhotos(photos) {
  const rows = [];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    rows.push(layOutRow(photos.slice(index, index + PHOTOS_PER_ROW)));
  }
  return rows;
}
