/** Returns a `pdf` service over `createFakeFiles()`, whose files hold the unconverted HTML. */
export function createFakePdf(files) {
  return {
    async createFile({html, directory, name}) {
      const path = directory + name;
      await files.cache.importFile(
        path,
        files.addTemporaryFile(new TextEncoder().encode(html)),
      );
      return {
        action: 'share',
        open: async () =>
          files.shareFile({uri: await files.cache.findUri(path), name}),
        remove: () => files.cache.removePath(path),
      };
    },
  };
}
