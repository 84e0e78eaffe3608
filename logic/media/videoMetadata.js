/**
 * Cameras record a location in `udta`, `meta` and `uuid` boxes, in vendor boxes
 * and in data tracks. So everything that playback does not need is erased, in
 * place, which keeps every offset valid.
 */
import {
  createFormatError,
  findBox,
  listBoxes,
  listChunks,
  readContent,
  readFourCharacterCode,
} from './mp4Boxes';

const KEPT_CHILDREN = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'edts', 'mdia', 'tapt'],
  mdia: ['mdhd', 'hdlr', 'minf'],
};
const KEPT_TRACK_TYPES = ['vide', 'soun'];
const FREE_TYPE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));

/** Returns the patches that turn `box` into a `free` box of zeros. */
function eraseBox({start, contentStart, end}) {
  return [
    {position: start + 4, bytes: FREE_TYPE},
    {position: contentStart, bytes: new Uint8Array(end - contentStart)},
  ];
}

async function isDataTrack({readBytes}, box) {
  if (box.type !== 'trak') {
    return false;
  }
  const handlerBox = await findBox(readBytes, box, 'mdia/hdlr');
  const handler = await readContent(readBytes, handlerBox);
  return !KEPT_TRACK_TYPES.includes(readFourCharacterCode(handler, 8));
}

async function eraseTrack({readBytes, size, isFragmented}, track) {
  if (isFragmented) {
    throw createFormatError('A fragmented file has a data track');
  }
  const chunks = await listChunks(readBytes, track);
  if (chunks.some(({position, length}) => position + length > size)) {
    throw createFormatError(`A chunk ends beyond the file size ${size}`);
  }
  return chunks
    .map(({position, length}) => ({position, bytes: new Uint8Array(length)}))
    .concat(eraseBox(track));
}

async function eraseChildren(file, parent) {
  const patchLists = [];
  for (const box of await listBoxes(file.readBytes, parent)) {
    if (!KEPT_CHILDREN[parent.type].includes(box.type)) {
      patchLists.push(eraseBox(box));
    } else if (await isDataTrack(file, box)) {
      patchLists.push(await eraseTrack(file, box));
    } else if (box.type in KEPT_CHILDREN) {
      patchLists.push(await eraseChildren(file, box));
    }
  }
  return patchLists.flat();
}

/**
 * Resolves the `{position, bytes}` writes that remove the metadata of an MP4 or
 * QuickTime file. Rejects any other format, whose metadata would remain.
 */
export async function listMetadataPatches({readBytes, size}) {
  const root = {type: 'file', contentStart: 0, end: size};
  const movie = await findBox(readBytes, root, 'moov');
  const movieBoxes = await listBoxes(readBytes, movie);
  const isFragmented = movieBoxes.some(({type}) => type === 'mvex');
  const patches = await eraseChildren({readBytes, size, isFragmented}, root);
  return patches.filter(({bytes}) => bytes.length > 0);
}
