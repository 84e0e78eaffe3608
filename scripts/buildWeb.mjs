// Exports web/index.js to web/dist. Fails on a missing variable or a module from dev/.
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';

import {readConfiguration} from '../services/configuration.js';
import {listDevModules} from './support/devModules.mjs';
import {runCommand, runScript} from './support/processes.mjs';

const OUTPUT_DIRECTORY = 'web/dist';

function listSourceMapPaths() {
  return readdirSync(OUTPUT_DIRECTORY, {recursive: true})
    .filter((name) => name.endsWith('.js.map'))
    .map((name) => path.join(OUTPUT_DIRECTORY, name));
}

async function buildWeb() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  readConfiguration();

  await runCommand('expo', [
    'export',
    '--platform',
    'web',
    '--source-maps',
    '--output-dir',
    'dist',
    'web',
  ]);

  const sourceMapPaths = listSourceMapPaths();
  const devModules = listDevModules(
    sourceMapPaths.flatMap(
      (mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources,
    ),
  );
  if (devModules.length > 0) {
    rmSync(OUTPUT_DIRECTORY, {recursive: true});
    throw new Error(
      `web/index.js imports modules from dev/: ${devModules.join(', ')}`,
    );
  }
  sourceMapPaths.forEach((mapPath) => rmSync(mapPath));
}

await runScript(buildWeb);
