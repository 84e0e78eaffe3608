import {once} from 'node:events';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {AwsV4Signer} from 'aws4fetch';
import serveFiles from 'serve-handler';
import {BUCKET_PORT, getBucketEnvironment} from './settings.mjs';

const PERSISTENT_DIRECTORY = 'dev/.bucket-data';

async function hasValidSignature(request, signedUrl) {
  const url = new URL(signedUrl);
  const signature = url.searchParams.get('X-Amz-Signature');
  if (!signature) {
    return false;
  }
  url.searchParams.delete('X-Amz-Signature');
  const environment = getBucketEnvironment();
  const signer = new AwsV4Signer({
    service: 's3',
    method: request.method,
    url: url.href,
    headers: url.searchParams
      .get('X-Amz-SignedHeaders')
      .split(';')
      .map((name) => [name, request.headers[name]]),
    datetime: url.searchParams.get('X-Amz-Date'),
    accessKeyId: environment.MEDIA_ACCESS_KEY_ID,
    secretAccessKey: environment.MEDIA_SECRET_ACCESS_KEY,
    signQuery: true,
    allHeaders: true,
  });
  return signature === (await signer.signature());
}

async function handleRequest(request, response, directory) {
  const url = new URL(request.url, `http://${request.headers.host}`);
  const filePath = path.join(directory, url.pathname);
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Methods', 'GET, PUT');
  response.setHeader('Access-Control-Allow-Headers', 'Content-Type');

  if (request.method === 'OPTIONS') {
    response.writeHead(204).end();
  } else if (!(await hasValidSignature(request, url))) {
    response.writeHead(403).end();
  } else if (request.method === 'PUT') {
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, await buffer(request));
    response.end();
  } else if (request.method === 'DELETE') {
    await rm(filePath, {force: true});
    response.writeHead(204).end();
  } else {
    await serveFiles(request, response, {public: directory});
  }
}

/**
 * Starts a fake S3-protocol bucket on loopback, which checks each URL's
 * signature but not its expiry. Resolves `{port, stop}`.
 */
export async function startBucketServer({
  port = BUCKET_PORT,
  isPersistent = false,
}) {
  const directory = isPersistent
    ? PERSISTENT_DIRECTORY
    : await mkdtemp(path.join(tmpdir(), 'streamside-bucket-'));
  const server = createServer((request, response) =>
    handleRequest(request, response, directory).catch((error) =>
      response.destroy(error),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    async stop() {
      server.close();
      server.closeAllConnections();
      if (!isPersistent) {
        await rm(directory, {recursive: true});
      }
    },
  };
}
