import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  read,
  readFile,
  stat,
  write,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

import {createFileArea, createTemporaryPath, removeIfPresent} from './fileArea';

// react-native-share's Android file provider covers the cache directory only.
const cache = createFileArea(`${CachesDirectoryPath}/files`);

async function writeTemporaryFile({name, base64}) {
  const partialPath = createTemporaryPath('part');
  await writeFile(partialPath, base64, 'base64');
  await cache.importFile(name, partialPath);
  return cache.findUri(name);
}

/** `documents` and `cache` take relative paths. The other functions take the URI of a temporary file. */
export const files = {
  documents: createFileArea(DocumentDirectoryPath),
  cache,
  getFileSize: async (uri) => (await stat(uri)).size,
  readBase64: (uri) => readFile(uri, 'base64'),
  readBytes: async (uri, position, length) =>
    toByteArray(await read(uri, length, position, 'base64')),

  /** Writes each `{position, bytes}` and resolves the URI of the result. */
  async patchFile(uri, patches) {
    for (const {position, bytes} of patches) {
      await write(uri, fromByteArray(bytes), position, 'base64');
    }
    return uri;
  },
  writeTemporaryFile,

  /** Resolves an empty file. `append` takes bytes, and `close` resolves `{uri, bytes}`. */
  async openTemporaryFile({name}) {
    const uri = await writeTemporaryFile({name, base64: ''});
    return {
      append: (bytes) => appendFile(uri, fromByteArray(bytes), 'base64'),
      close: async () => ({uri, bytes: (await stat(uri)).size}),
    };
  },
  removeTemporaryFile: removeIfPresent,
  async shareFile({uri, name, contentType}) {
    await require('react-native-share').default.open({
      url: uri,
      type: contentType,
      title: name,
      failOnCancel: false,
    });
  },

  /** Opens one share sheet for several `{uri, name}` files. */
  async shareFiles({files: sharedFiles, contentType}) {
    await require('react-native-share').default.open({
      urls: sharedFiles.map(({uri}) => uri),
      type: contentType,
      failOnCancel: false,
    });
  },
};
