import {runWithEmulators} from './support/emulatorProcess.mjs';
import {findChromium} from './support/prerequisites.mjs';
import {buildPreview} from './support/preview.mjs';
import {runCommand, runScript} from './support/processes.mjs';

await runScript(async (playwrightArguments) => {
  findChromium();
  await runWithEmulators(async () => {
    await buildPreview();
    await runCommand('playwright', ['test', ...playwrightArguments]);
  });
});
