import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import serveFiles from 'serve-handler';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/browser/dist');

/** Serves the static export on an ephemeral port and returns the server. */
export async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error('The preview is not built. Run "npm run build:preview".');
  }
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{source: '**', destination: '/index.html'}],
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
