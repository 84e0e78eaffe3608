import {fromByteArray, toByteArray} from 'base64-js';

async function sendRequest(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${options.method} returned HTTP ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

function createFakeFileArea(contents, name) {
  const getUri = (path) => `file:///${name}/${path}`;
  return {
    async importFile(path, sourceUri) {
      contents.set(getUri(path), contents.get(sourceUri));
      contents.delete(sourceUri);
    },
    findUri: async (path) => (contents.has(getUri(path)) ? getUri(path) : null),
    removePath: async (path) =>
      [...contents.keys()]
        .filter((uri) => uri.startsWith(getUri(path)))
        .forEach((uri) => contents.delete(uri)),
    async downloadFile(path, url) {
      contents.set(getUri(path), await sendRequest(url, {method: 'GET'}));
    },
    uploadFile: (path, {url, contentType}) =>
      sendRequest(url, {
        method: 'PUT',
        headers: {'Content-Type': contentType},
        body: contents.get(getUri(path)),
      }),
  };
}

/** Returns an in-memory `files` service. `contents` maps each URI to its bytes. */
export function createFakeFiles() {
  const contents = new Map();
  const sharedFiles = [];
  let fileCount = 0;

  function addTemporaryFile(bytes) {
    const uri = `file:///cache/${fileCount++}`;
    contents.set(uri, new Uint8Array(bytes));
    return uri;
  }

  return {
    contents,
    sharedFiles,
    addTemporaryFile,
    documents: createFakeFileArea(contents, 'documents'),
    cache: createFakeFileArea(contents, 'cache'),
    getFileSize: async (uri) => contents.get(uri).length,
    readBase64: async (uri) => fromByteArray(contents.get(uri)),
    readBytes: async (uri, position, length) =>
      contents.get(uri).subarray(position, position + length),
    async patchFile(uri, patches) {
      const content = contents.get(uri);
      patches.forEach(({position, bytes}) => content.set(bytes, position));
      return uri;
    },
    writeTemporaryFile: async ({base64}) =>
      addTemporaryFile(toByteArray(base64)),
    async openTemporaryFile({name}) {
      const uri = `file:///cache/${name}`;
      contents.set(uri, new Uint8Array(0));
      return {
        async append(bytes) {
          const previousBytes = contents.get(uri);
          const content = new Uint8Array(previousBytes.length + bytes.length);
          content.set(previousBytes);
          content.set(bytes, previousBytes.length);
          contents.set(uri, content);
        },
        close: async () => ({uri, bytes: contents.get(uri).length}),
      };
    },
    async removeTemporaryFile(uri) {
      contents.delete(uri);
    },
    async shareFile(file) {
      sharedFiles.push({...file, bytes: contents.get(file.uri)});
    },
    async shareFiles({files, contentType}) {
      for (const {uri, name} of files) {
        sharedFiles.push({uri, name, contentType, bytes: contents.get(uri)});
      }
    },
  };
}
