import {runCommand} from './processes.mjs';

/** Exports the browser's dev entry to dev/browser/dist. */
export function buildPreview() {
  return runCommand('expo', [
    'export',
    '--no-minify',
    '--platform',
    'web',
    '--output-dir',
    'dist',
    'dev/browser',
  ]);
}
