import {printTestLogins, seedTestLogins} from '../dev/seed/testLogins.mjs';
import {runWithEmulators} from './support/emulatorProcess.mjs';
import {requireFreePorts} from './support/prerequisites.mjs';
import {runCommand, runScript} from './support/processes.mjs';

// Metro's default port, 8081, stays free for `npm run android` and `npm run ios`.
const PREVIEW_PORT = 8082;

async function servePreview() {
  await seedTestLogins();
  console.log(`Preview: http://localhost:${PREVIEW_PORT}`);
  printTestLogins();
  await runCommand('expo', [
    'start',
    'dev/browser',
    '--localhost',
    `--port=${PREVIEW_PORT}`,
  ]);
}

await runScript(async () => {
  await requireFreePorts({'the preview': PREVIEW_PORT});
  await runWithEmulators(servePreview, {isPersistent: true});
});
