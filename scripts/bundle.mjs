// Compiles the release bundles to dist/<platform>/main.hbc, fails if one contains
// a module from dev/ or exceeds MAX_BYTECODE_BYTES, and checks that the debug
// entry bundles.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

import {listDevModules} from './support/devModules.mjs';
import {runScript, TOOL_ENVIRONMENT} from './support/processes.mjs';

const PLATFORMS = ['ios', 'android'];
const RELEASE_ENTRY = 'index.js';
const DEBUG_ENTRY = 'dev/native/index.js';
const MAX_BYTECODE_BYTES = 12_000_000;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

function exportBundle({entryFile, platform, outputDirectory}) {
  const bundlePath = path.join(outputDirectory, 'main.js');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      `--entry-file=${entryFile}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {
      stdio: 'inherit',
      env: {...process.env, ...TOOL_ENVIRONMENT},
    },
  );
  return {bundlePath, sourceMapPath};
}

function assertNoDevModules(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = listDevModules(sources);
  if (devModules.length > 0) {
    throw new Error(
      `${sourceMapPath} lists modules from dev/: ${devModules.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  execFileSync(
    hermescPath,
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
}

function checkBytecodeSize(bytecodePath) {
  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

function buildReleaseBundle(platform) {
  const outputDirectory = path.join('dist', platform);
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  const {bundlePath, sourceMapPath} = exportBundle({
    entryFile: RELEASE_ENTRY,
    platform,
    outputDirectory,
  });
  assertNoDevModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  checkBytecodeSize(bytecodePath);
}

function checkDebugEntry(platform) {
  const outputDirectory = path.join('dist', 'debug-entry');
  exportBundle({entryFile: DEBUG_ENTRY, platform, outputDirectory});
  rmSync(outputDirectory, {recursive: true});
  console.log(`${DEBUG_ENTRY} bundles for ${platform}`);
}

await runScript(() => {
  PLATFORMS.forEach(buildReleaseBundle);
  // A release checkout may omit dev/.
  if (existsSync('dev')) {
    PLATFORMS.forEach(checkDebugEntry);
  }
});
