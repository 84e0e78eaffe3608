/**
 * Runs every `<feature>.rules.js`. As separate test files, each would load the
 * SDK and have the emulator compile the rules, which takes longer than its tests.
 */
import {readdirSync} from 'node:fs';

import {setUpRulesProject} from '../support/rules';

const SUITE_FILES = readdirSync(__dirname).filter((file) =>
  file.endsWith('.rules.js'),
);

setUpRulesProject();

describe.each(SUITE_FILES)('%s', (file) => {
  require(`./${file}`);
});
