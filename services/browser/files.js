import {fromByteArray, toByteArray} from 'base64-js';

import {createFileArea, readBlob} from './fileArea';

/** Browsers drop some of the downloads that start at the same time. */
const DOWNLOAD_INTERVAL_MS = 200;

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

function createObjectUrl(bytes, type) {
  return URL.createObjectURL(new Blob([bytes], {type}));
}

function downloadFile({uri, name}) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

/** A temporary file is an object URL. */
export const files = {
  documents: createFileArea('documents'),
  cache: createFileArea('cache'),
  getFileSize: async (uri) => (await readBlob(uri)).size,
  readBase64: async (uri) =>
    fromByteArray(await readBlobBytes(await readBlob(uri))),
  async readBytes(uri, position, length) {
    const headers = {Range: `bytes=${position}-${position + length - 1}`};
    return readBlobBytes(await fetch(uri, {headers}));
  },
  async patchFile(uri, patches) {
    const blob = await readBlob(uri);
    const content = await readBlobBytes(blob);
    patches.forEach(({position, bytes}) => content.set(bytes, position));
    return createObjectUrl(content, blob.type);
  },
  writeTemporaryFile: async ({base64, contentType}) =>
    createObjectUrl(toByteArray(base64), contentType),
  async openTemporaryFile({contentType}) {
    // A browser can move a Blob's content to disk, unlike an array's.
    const parts = [];
    return {
      async append(bytes) {
        parts.push(new Blob([bytes]));
      },
      async close() {
        const blob = new Blob(parts, {type: contentType});
        return {uri: URL.createObjectURL(blob), bytes: blob.size};
      },
    };
  },
  removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  shareFile: async (file) => downloadFile(file),
  async shareFiles({files: sharedFiles}) {
    for (const file of sharedFiles) {
      downloadFile(file);
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    }
  },
};
