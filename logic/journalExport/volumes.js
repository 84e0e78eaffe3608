/** A volume is the part of an export that one file holds. */

/**
 * A phone converts a volume within Android's 30 s timeout and 15 MB of HTML.
 * Lengths are in UTF-16 code units; `photoLength` is that of the photos' base64.
 */
export const VOLUME_LIMITS = {
  textLength: 600_000,
  photoCount: 100,
  photoLength: 10_000_000,
};
/** The length of text that takes as much of a page as an entry's heading. */
const HEADING_LENGTH = 300;

export function createVolume() {
  return {
    entries: [],
    photosByPath: new Map(),
    size: {textLength: 0, photoCount: 0, photoLength: 0},
  };
}

function computeSizeWithEntry({size}, {entry, photosByPath}) {
  const {title, promptText, bodyHtml} = entry;
  const photos = [...photosByPath.values()];
  return {
    textLength:
      size.textLength + HEADING_LENGTH + (title + promptText + bodyHtml).length,
    photoCount: size.photoCount + photos.length,
    photoLength: photos.reduce(
      (length, {base64}) => length + base64.length,
      size.photoLength,
    ),
  };
}

/** `content` is `{entry, photosByPath}`. An entry is never split, so an empty volume takes any. */
export function canAddEntry(volume, content) {
  const size = computeSizeWithEntry(volume, content);
  return (
    volume.entries.length === 0 ||
    Object.entries(VOLUME_LIMITS).every(([key, limit]) => size[key] <= limit)
  );
}

/** Adds `content`, `{entry, photosByPath}`, to `volume` in place. */
export function addEntry(volume, content) {
  volume.size = computeSizeWithEntry(volume, content);
  volume.entries.push(content.entry);
  content.photosByPath.forEach((photo, path) =>
    volume.photosByPath.set(path, photo),
  );
}
