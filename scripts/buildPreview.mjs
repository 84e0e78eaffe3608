import {buildPreview} from './support/preview.mjs';
import {runScript} from './support/processes.mjs';

await runScript(buildPreview);
