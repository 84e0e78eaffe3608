import {runCommand} from './processes.mjs';

/** Exports the browser's dev entry to dev/browser/dist. A minified page loads faster, but its stack traces lose their names. */
export function buildPreview({isMinified = false} = {}) {
  return runCommand('expo', [
    'export',
    ...(isMinified ? [] : ['--no-minify']),
    '--platform',
    'web',
    '--output-dir',
    'dist',
    'dev/browser',
  ]);
}
