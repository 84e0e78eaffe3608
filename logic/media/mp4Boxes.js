/**
 * Reads the boxes of an MP4 or QuickTime file (ISO/IEC 14496-12) without loading
 * its media data. `readBytes(position, length)` resolves a `Uint8Array`.
 */
import {MediaError} from './mediaError';

const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const SIZE_TO_END = 0;
const SIZE_IS_LARGE = 1;

export function createFormatError(message) {
  return new MediaError(message, {reason: 'unsupported-type'});
}

export function readFourCharacterCode(view, offset) {
  return String.fromCharCode(
    ...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)),
  );
}

function readUint64(view, offset) {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

async function readView(readBytes, position, length) {
  const bytes = await readBytes(position, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readContent(readBytes, {contentStart, end}) {
  return readView(readBytes, contentStart, end - contentStart);
}

async function readBox(readBytes, start, parentEnd) {
  const header = await readView(readBytes, start, HEADER_SIZE);
  const type = readFourCharacterCode(header, 4);
  let size = header.getUint32(0);
  let headerSize = HEADER_SIZE;
  if (size === SIZE_TO_END) {
    size = parentEnd - start;
  } else if (size === SIZE_IS_LARGE) {
    size = readUint64(await readView(readBytes, start + HEADER_SIZE, 8), 0);
    headerSize = LARGE_HEADER_SIZE;
  }
  if (size < headerSize || start + size > parentEnd) {
    throw createFormatError(`The box at ${start} has the invalid size ${size}`);
  }
  return {type, start, contentStart: start + headerSize, end: start + size};
}

/** Resolves `{type, start, contentStart, end}` for each child of `parent`. */
export async function listBoxes(readBytes, parent) {
  const boxes = [];
  let position = parent.contentStart;
  while (position + HEADER_SIZE <= parent.end) {
    const box = await readBox(readBytes, position, parent.end);
    boxes.push(box);
    position = box.end;
  }
  return boxes;
}

/** Resolves the descendant of `parent` at a `path` such as `mdia/hdlr` or `stco|co64`. */
export async function findBox(readBytes, parent, path) {
  let box = parent;
  for (const types of path.split('/')) {
    const children = await listBoxes(readBytes, box);
    box = children.find(({type}) => types.split('|').includes(type));
    if (!box) {
      throw createFormatError(`The box ${path} is missing`);
    }
  }
  return box;
}

/** Resolves `{position, length}` for each chunk of samples of a `trak` box. */
export async function listChunks(readBytes, track) {
  const table = await findBox(readBytes, track, 'mdia/minf/stbl');
  const boxes = await Promise.all(
    ['stco|co64', 'stsc', 'stsz'].map((path) =>
      findBox(readBytes, table, path),
    ),
  );
  const [offsets, runs, sizes] = await Promise.all(
    boxes.map((box) => readContent(readBytes, box)),
  );
  const getChunkPosition = (index) =>
    boxes[0].type === 'co64'
      ? readUint64(offsets, 8 + index * 8)
      : offsets.getUint32(8 + index * 4);
  // A run is consecutive chunks with the same sample count. Its first chunk is 1-based.
  const getRunStart = (index) =>
    index < runs.getUint32(4) ? runs.getUint32(8 + index * 12) - 1 : null;
  const getSampleCount = (runIndex) => runs.getUint32(12 + runIndex * 12);
  const getSampleSize = (index) =>
    sizes.getUint32(4) || sizes.getUint32(12 + index * 4);

  const chunks = [];
  let runIndex = 0;
  let sampleIndex = 0;
  for (let index = 0; index < offsets.getUint32(4); index += 1) {
    if (getRunStart(runIndex + 1) === index) {
      runIndex += 1;
    }
    let length = 0;
    for (let count = 0; count < getSampleCount(runIndex); count += 1) {
      length += getSampleSize(sampleIndex);
      sampleIndex += 1;
    }
    chunks.push({position: getChunkPosition(index), length});
  }
  return chunks;
}
