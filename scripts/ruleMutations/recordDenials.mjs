import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {runCommand} from '../support/processes.mjs';

const RECORDER_PATH = fileURLToPath(
  new URL('recordRequests.js', import.meta.url),
);

async function recordRequests() {
  const directory = await mkdtemp(join(tmpdir(), 'rule-mutations-'));
  process.env.REQUEST_LOG_PATH = join(directory, 'requests.jsonl');
  try {
    await runCommand('jest', [
      '__tests__/rules',
      '--verbose=false',
      `--setupFilesAfterEnv=${RECORDER_PATH}`,
    ]);
    const log = await readFile(process.env.REQUEST_LOG_PATH, 'utf8');
    return log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** Returns the `operations` and the resource `name` of a request to Firestore's REST API. */
function describeRequest({url, options}) {
  const {documents, structuredQuery, writes} = JSON.parse(options.body);
  if (documents) {
    return {operations: ['get'], name: documents[0]};
  }
  if (structuredQuery) {
    const [{collectionId}] = structuredQuery.from;
    const name = url.replace(':runQuery', `/${collectionId}/*`);
    return {operations: ['list'], name};
  }
  const [write] = writes;
  return write.delete
    ? {operations: ['delete'], name: write.delete}
    : {operations: ['create', 'update'], name: write.update.name};
}

/**
 * Runs the rules tests, and resolves `{testName, operations, projectId, path,
 * earlierWrites, request}` for each request that the rules denied.
 */
export async function recordDenials() {
  const requests = await recordRequests();
  return requests.flatMap((request, index) => {
    if (request.status !== 403) {
      return [];
    }
    const {testIndex, testName} = request;
    const {operations, name} = describeRequest(request);
    const [, projectId, path] = name.match(/projects\/(.+?)\/.*?documents(.+)/);
    const earlierWrites = requests
      .slice(0, index)
      .filter((earlier) => earlier.testIndex === testIndex)
      .filter(({url, status}) => url.endsWith(':commit') && status === 200);
    return {testName, operations, projectId, path, earlierWrites, request};
  });
}
