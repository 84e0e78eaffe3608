import {once} from 'node:events';
import {runWithEmulators} from './support/emulatorProcess.mjs';
import {interruptSignal, runScript} from './support/processes.mjs';

async function waitForInterrupt() {
  console.log('The emulators are ready. Press Ctrl-C to stop them.');
  await once(interruptSignal, 'abort');
}

await runScript(() => runWithEmulators(waitForInterrupt));
