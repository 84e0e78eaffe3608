import waitUntil from 'p-wait-for';
import {printTestLogins, seedTestLogins} from '../dev/seed/testLogins.mjs';
import {runWithEmulators} from './support/emulatorProcess.mjs';
import {isPortInUse, requireFreePorts} from './support/prerequisites.mjs';
import {interruptSignal, runCommand, runScript} from './support/processes.mjs';

// Metro's default port, 8081, stays free for `npm run android` and `npm run ios`.
const PREVIEW_PORT = 8082;
const START_TIMEOUT_MS = 120_000;

async function announcePreview() {
  await waitUntil(
    () => {
      interruptSignal.throwIfAborted();
      return isPortInUse(PREVIEW_PORT);
    },
    {
      interval: 200,
      timeout: START_TIMEOUT_MS,
    },
  );
  console.log(`Preview: http://localhost:${PREVIEW_PORT}`);
  printTestLogins();
}

async function servePreview() {
  await seedTestLogins();
  await Promise.all([
    runCommand('expo', [
      'start',
      'dev/browser',
      '--localhost',
      `--port=${PREVIEW_PORT}`,
    ]),
    announcePreview(),
  ]);
}

await runScript(async () => {
  await requireFreePorts({'the preview': PREVIEW_PORT});
  await runWithEmulators(servePreview, {isPersistent: true});
});
