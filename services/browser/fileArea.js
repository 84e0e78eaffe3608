export async function readBlob(url) {
  const response = await fetch(url, {cache: 'no-store'});
  if (!response.ok) {
    throw new Error(`GET returned HTTP ${response.status}`);
  }
  return response.blob();
}

// fetch() reports no upload progress.
function sendBlob(blob, {url, contentType, onProgress}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({loaded, total}) => onProgress(loaded / total);
    request.onloadend = () =>
      request.status === 200
        ? resolve()
        : reject(new Error(`PUT returned HTTP ${request.status}`));
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', contentType);
    request.send(blob);
  });
}

/** Returns the files kept in the Cache Storage called `name`. */
export function createFileArea(name) {
  const objectUrls = new Map();
  const openCache = () => window.caches.open(name);

  async function findBlob(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response?.blob();
  }

  async function saveFile(path, url) {
    const response = new window.Response(await readBlob(url));
    await (await openCache()).put(`/${path}`, response);
  }

  async function listPaths(directory) {
    const requests = await (await openCache()).keys();
    return requests
      .map(({url}) => new URL(url).pathname.slice(1))
      .filter((path) => path.startsWith(directory));
  }

  async function removeFile(path) {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
    await (await openCache()).delete(`/${path}`);
  }

  return {
    importFile: saveFile,
    downloadFile: saveFile,
    uploadFile: async (path, request) =>
      sendBlob(await findBlob(path), request),
    async findUri(path) {
      const blob = await findBlob(path);
      if (blob && !objectUrls.has(path)) {
        objectUrls.set(path, URL.createObjectURL(blob));
      }
      return objectUrls.get(path) ?? null;
    },
    async removePath(path) {
      const isDirectory = path === '' || path.endsWith('/');
      const paths = isDirectory ? await listPaths(path) : [path];
      await Promise.all(paths.map(removeFile));
    },
  };
}
