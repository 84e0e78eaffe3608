/** Returns a `pdf` service over `createFakeFiles()`, whose files hold the unconverted HTML. */
export function createFakePdf(files) {
  return {
    async createFile({html, directory, name}) {
      const path = directory + name;
      await files.cache.importFile(
        path,
        files.addTemporaryFile(new TextEncoder().encode(html)),
      );
      const uri = await files.cache.findUri(path);
      return {
        action: 'share',
        uri,
        open: () => files.shareFile({uri, name}),
        remove: () => files.cache.removePath(path),
      };
    },
  };
}
