import {availableParallelism} from 'node:os';
import {runWithEmulators} from './support/emulatorProcess.mjs';
import {findChromium} from './support/prerequisites.mjs';
import {buildPreview} from './support/preview.mjs';
import {runCommand, runScript} from './support/processes.mjs';

const WORKER_COUNT = availableParallelism();

await runScript(async () => {
  findChromium();
  await Promise.all([runCommand('npm', ['run', 'lint']), buildPreview()]);
  // Each suite has new emulators, since a query's time grows with all their data.
  await runWithEmulators(() =>
    runCommand('jest', [`--maxWorkers=${WORKER_COUNT}`]),
  );
  await runWithEmulators(() =>
    runCommand('playwright', [
      'test',
      '--project=journeys',
      `--workers=${WORKER_COUNT}`,
    ]),
  );
});
