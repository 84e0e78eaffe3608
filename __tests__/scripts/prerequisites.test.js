import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {requireFreePorts} from '../../scripts/support/prerequisites.mjs';

describe('a script with a missing prerequisite', () => {
  let binDirectory;

  beforeEach(async () => {
    binDirectory = await mkdtemp(path.join(tmpdir(), 'bin-'));
  });

  afterEach(() => rm(binDirectory, {recursive: true}));

  function spawnScript(fileName, environment) {
    const {status, stderr} = spawnSync(
      process.execPath,
      [path.resolve(__dirname, '../../scripts', fileName)],
      {
        encoding: 'utf8',
        env: {PATH: binDirectory, ...environment},
      },
    );
    return {status, stderr};
  }

  test('names the Firebase CLI in one line', () => {
    expect(spawnScript('emulators.mjs')).toEqual({
      status: 1,
      stderr: '"firebase" is not on PATH. Install Firebase CLI 14.27.\n',
    });
  });

  test('names Java in one line', async () => {
    await writeFile(path.join(binDirectory, 'firebase'), '', {mode: 0o755});

    expect(spawnScript('emulators.mjs')).toEqual({
      status: 1,
      stderr: '"java" is not on PATH. Install Java 17 or later.\n',
    });
  });

  test('names Chromium in one line', () => {
    expect(spawnScript('playwright.mjs')).toEqual({
      status: 1,
      stderr:
        '"chromium" is not on PATH. Install Chromium or set CHROMIUM_PATH.\n',
    });
  });

  test('names an invalid CHROMIUM_PATH in one line', () => {
    const CHROMIUM_PATH = path.join(binDirectory, 'missing');

    expect(spawnScript('playwright.mjs', {CHROMIUM_PATH})).toEqual({
      status: 1,
      stderr: `CHROMIUM_PATH is not an executable file: ${CHROMIUM_PATH}\n`,
    });
  });

  test('prints the usage of content:publish without a project ID', () => {
    expect(spawnScript('publish.mjs')).toEqual({
      status: 1,
      stderr: 'Usage: npm run content:publish -- <project ID>\n',
    });
  });
});

describe('requireFreePorts', () => {
  let server;
  let port;

  beforeEach(async () => {
    server = createServer();
    await once(server.listen(0, '127.0.0.1'), 'listening');
    port = server.address().port;
  });

  afterEach(() => {
    server.close();
  });

  test('names the busy port and the server that needs it', async () => {
    await expect(requireFreePorts({'the preview': port})).rejects.toThrow(
      `Port ${port} is in use, and the preview needs it. Stop the process that listens on it.`,
    );
  });

  test('accepts a free port', async () => {
    await once(server.close(), 'close');

    await expect(
      requireFreePorts({'the preview': port}),
    ).resolves.toBeUndefined();
  });
});
