import {runCommand} from './processes.mjs';

/** Exports the browser's dev entry to dev/browser/dist. */
export function buildPreview() {
  return runCommand('expo', [
    'export',
    'dev/browser',
    '--platform',
    'web',
    '--no-minify',
  ]);
}
