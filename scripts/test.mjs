import {runWithEmulators} from './support/emulatorProcess.mjs';
import {findChromium} from './support/prerequisites.mjs';
import {buildPreview} from './support/preview.mjs';
import {runCommand, runScript} from './support/processes.mjs';

await runScript(async () => {
  findChromium();
  await runWithEmulators(async () => {
    await runCommand('jest', []);
    await buildPreview();
    await runCommand('playwright', ['test', '--project=journeys']);
  });
});
