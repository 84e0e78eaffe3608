import {availableParallelism} from 'node:os';
import {runWithEmulators} from './support/emulatorProcess.mjs';
import {findChromium} from './support/prerequisites.mjs';
import {buildPreview} from './support/preview.mjs';
import {runCommand, runScript} from './support/processes.mjs';

const CORE_COUNT = availableParallelism();
// Jest's workers often wait for the emulators, so two would leave a core idle.
const JEST_WORKER_COUNT = Math.max(CORE_COUNT, 3);

async function runLintAndJest() {
  await runCommand('npm', ['run', 'lint']);
  await runWithEmulators(() =>
    runCommand('jest', [`--maxWorkers=${JEST_WORKER_COUNT}`]),
  );
}

/** Starts new emulators, since a query's time grows with all their data. */
function runJourneys() {
  return runWithEmulators(() =>
    runCommand('playwright', [
      'test',
      '--project=journeys',
      `--workers=${CORE_COUNT}`,
    ]),
  );
}

await runScript(async () => {
  findChromium();
  await Promise.all([runLintAndJest(), buildPreview({isMinified: true})]);
  await runJourneys();
});
