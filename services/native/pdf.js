import {files} from './files';

const CONVERSION_TIMEOUT_MS = 120_000;
// Android's web view loads the HTML as a base64 URL of at most 20 MiB.
const MAX_HTML_BYTES = 15_000_000;

/** On iOS the library never settles if the system ends its web view's process. */
function convertHtml(options) {
  const conversion = require('react-native-html-to-pdf').generatePDF(options);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`generatePDF exceeded ${CONVERSION_TIMEOUT_MS} ms`)),
      CONVERSION_TIMEOUT_MS,
    );
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const pdf = {
  /** Converts `html` to the file `name` in the cache's `directory`. Calls must not overlap. */
  async createFile({html, page, directory, name}) {
    const byteCount = new TextEncoder().encode(html).length;
    if (byteCount > MAX_HTML_BYTES) {
      throw new RangeError(
        `html must be at most ${MAX_HTML_BYTES} bytes, received ${byteCount}`,
      );
    }
    const {filePath} = await convertHtml({
      html,
      width: page.width,
      height: page.height,
      // iOS options. Android takes the margin from the CSS, and its pages are white.
      padding: page.margin,
      bgColor: '#FFFFFF',
    });
    await files.cache
      .importFile(directory + name, filePath)
      .finally(() => files.removeTemporaryFile(filePath));
    const uri = await files.cache.findUri(directory + name);
    return {
      action: 'share',
      uri,
      open: () => files.shareFile({uri, name, contentType: 'application/pdf'}),
      remove: () => files.removeTemporaryFile(uri),
    };
  },
};
