import {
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
  async writeTemporaryFile({name, base64}) {
    const partialPath = createTemporaryPath('part');
    await writeFile(partialPath, base64, 'base64');
    await cache.importFile(name, partialPath);
    return cache.findUri(name);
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
};
