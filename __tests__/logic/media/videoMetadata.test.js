import {findBox, listBoxes, listChunks} from '../../../logic/media/mp4Boxes';
import {listMetadataPatches} from '../../../logic/media/videoMetadata';
import {readMediaFixture} from '../../support/media';

function createReader(content) {
  return async (position, length) =>
    content.subarray(position, position + length);
}

async function removeMetadata(content) {
  const patches = await listMetadataPatches({
    size: content.length,
    readBytes: createReader(content),
  });
  const result = Buffer.from(content);
  patches.forEach(({position, bytes}) => result.set(bytes, position));
  return result;
}

async function listTrackSamples(content) {
  const readBytes = createReader(content);
  const root = {contentStart: 0, end: content.length};
  const boxes = await listBoxes(
    readBytes,
    await findBox(readBytes, root, 'moov'),
  );
  const chunkLists = await Promise.all(
    boxes
      .filter(({type}) => type === 'trak')
      .map((track) => listChunks(readBytes, track)),
  );
  return chunkLists.map((chunks) =>
    Buffer.concat(
      chunks.map(({position, length}) =>
        content.subarray(position, position + length),
      ),
    ),
  );
}

test.each([
  ['located.mp4', 'the 3GPP location', 'loci'],
  ['located.mp4', 'the Android location', '+41.8781'],
  ['located.mp4', 'the XMP city', 'Chicago'],
  ['located.mp4', 'the samples of a GPS track', 'GPS('],
  ['located.mov', 'the Apple location', '+41.8781'],
])('%s loses %s', async (name, _description, text) => {
  const content = readMediaFixture(name);

  const result = await removeMetadata(content);

  expect(content.includes(text)).toBe(true);
  expect(result.includes(text)).toBe(false);
});

test('the video and audio samples are unchanged', async () => {
  const content = readMediaFixture('located.mp4');
  const [video, audio] = await listTrackSamples(content);

  const result = await removeMetadata(content);

  expect(await listTrackSamples(result)).toEqual([video, audio]);
});

test('the chunks of all tracks add up to the media data', async () => {
  const content = readMediaFixture('located.mp4');
  const root = {contentStart: 0, end: content.length};
  const {contentStart, end} = await findBox(
    createReader(content),
    root,
    'mdat',
  );

  const samples = Buffer.concat(await listTrackSamples(content));

  expect(samples).toHaveLength(end - contentStart);
});

test.each([
  ['a 64-bit size', '00000001736566640000000000000017'],
  ['no stated size', '0000000073656664'],
])('a trailing vendor box with %s is erased', async (_description, header) => {
  const content = Buffer.concat([
    readMediaFixture('located.mov'),
    Buffer.from(header, 'hex'),
    Buffer.from('Chicago'),
  ]);

  expect((await removeMetadata(content)).includes('Chicago')).toBe(false);
});

test.each([
  ['WebM', readMediaFixture('located.webm')],
  ['a truncated file', readMediaFixture('located.mov').subarray(0, 5000)],
  ['an empty file', Buffer.alloc(0)],
])('%s is refused', async (_description, content) => {
  await expect(removeMetadata(content)).rejects.toMatchObject({
    details: {reason: 'unsupported-type'},
  });
});
