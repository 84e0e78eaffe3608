import {readFileSync} from 'node:fs';

export function readMediaFixture(name) {
  return readFileSync(`__tests__/fixtures/media/${name}`);
}

/** Returns a source, as the picker gives it, in the fake `files`. */
export function createPhotoSource(files, bytes = [1, 2, 3]) {
  const uri = files.addTemporaryFile(bytes);
  return {kind: 'image', uri, contentType: 'image/jpeg'};
}

export function createVideoSource(
  files,
  bytes = readMediaFixture('located.mp4'),
) {
  const uri = files.addTemporaryFile(bytes);
  return {kind: 'video', uri, contentType: 'video/mp4'};
}
