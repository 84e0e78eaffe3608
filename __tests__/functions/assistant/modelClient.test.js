import {once} from 'node:events';
import {createServer} from 'node:http';
import {json as readJson} from 'node:stream/consumers';

import {createModelClient} from '../../../functions/assistant/modelClient';

const MESSAGES = [{role: 'user', content: 'Hello'}];

let server;

function stopServer() {
  server?.closeAllConnections();
  server?.close();
}

afterEach(stopServer);

function createCompletion(content) {
  return {body: JSON.stringify({choices: [{message: {content}}]})};
}

/** Serves `responses` in order, and leaves any further request unanswered. */
async function startServer(responses, clientOptions) {
  const requests = [];
  server = createServer(async (request, response) => {
    const {method, url, headers} = request;
    requests.push({method, url, headers, body: await readJson(request)});
    const reply = responses[requests.length - 1];
    if (reply) {
      response.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const environment = {
    MODEL_BASE_URL: `http://127.0.0.1:${server.address().port}/v1/`,
    MODEL_NAME: 'test-model',
    MODEL_API_KEY: 'test-key',
  };
  return {requests, client: createModelClient(environment, clientOptions)};
}

function expectCompletionRefusal(client, reason) {
  return expect(client.completeChat(MESSAGES)).rejects.toMatchObject({
    details: {reason},
  });
}

test('there is no client without MODEL_BASE_URL', () => {
  expect(createModelClient({})).toBeNull();
});

test('providerName defaults to the host name', async () => {
  const {client} = await startServer([]);

  expect(client.providerName).toBe('127.0.0.1');
});

test('resolves the content of a completion', async () => {
  const {client} = await startServer([createCompletion('Peace')]);

  expect(await client.completeChat(MESSAGES)).toBe('Peace');
});

test('posts a non-streaming request with the key', async () => {
  const {client, requests} = await startServer([createCompletion('Peace')]);

  await client.completeChat(MESSAGES);

  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/v1/chat/completions',
      headers: expect.objectContaining({authorization: 'Bearer test-key'}),
      body: {
        model: 'test-model',
        messages: MESSAGES,
        stream: false,
        max_tokens: 1024,
      },
    },
  ]);
});

test('null content resolves an empty string', async () => {
  const {client} = await startServer([createCompletion(null)]);

  expect(await client.completeChat(MESSAGES)).toBe('');
});

test('retries a 503 that has no Retry-After', async () => {
  const {client} = await startServer([
    {status: 503},
    createCompletion('Peace'),
  ]);

  expect(await client.completeChat(MESSAGES)).toBe('Peace');
});

test.each([429, 503])('a second %i is model-busy', async (status) => {
  const response = {status, headers: {'Retry-After': '0'}};
  const {client} = await startServer([response, response]);

  await expectCompletionRefusal(client, 'model-busy');
});

test.each(['120', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
  'does not retry before Retry-After %s',
  async (value) => {
    const {client, requests} = await startServer([
      {status: 429, headers: {'Retry-After': value}},
    ]);

    await expectCompletionRefusal(client, 'model-busy');

    expect(requests).toHaveLength(1);
  },
);

test('no response within timeoutMs is model-timeout', async () => {
  const {client} = await startServer([], {timeoutMs: 50});

  await expectCompletionRefusal(client, 'model-timeout');
});

test.each([
  {status: 401},
  {body: '<html>'},
  {body: '{"choices":[]}'},
  createCompletion(7),
])('the response %j is model-failed', async (response) => {
  const {client} = await startServer([response]);

  await expectCompletionRefusal(client, 'model-failed');
});

test('a dropped connection is model-failed', async () => {
  const {client} = await startServer([]);
  server.removeAllListeners('request').on('request', stopServer);

  await expectCompletionRefusal(client, 'model-failed');
});
