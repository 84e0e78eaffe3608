/** Weakens `firestore.rules` in one place at a time, and fails if no test detects a weakening. */
import {readFileSync} from 'node:fs';
import {EMULATOR_ENVIRONMENT} from '../dev/emulatorSettings.mjs';
import {listMutants} from './ruleMutations/listMutants.mjs';
import {recordDenials} from './ruleMutations/recordDenials.mjs';
import {isMutantDetected} from './ruleMutations/testMutant.mjs';
import {runScript} from './support/processes.mjs';

const USAGE = 'Usage: npm run test:rule-mutations -- [<line>[-<line>]...]';

function parseLineRange(text) {
  const match = text.match(/^(\d+)(?:-(\d+))?$/);
  if (!match) {
    throw new Error(USAGE);
  }
  const [, first, last = first] = match;
  return {first: Number(first), last: Number(last)};
}

await runScript(async (args) => {
  const lineRanges = args.map(parseLineRange);
  const rules = readFileSync('firestore.rules', 'utf8');
  const mutants = listMutants(rules).filter(
    ({line}) =>
      lineRanges.length === 0 ||
      lineRanges.some(({first, last}) => line >= first && line <= last),
  );
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const denials = await recordDenials();
  // Otherwise a faulty replay would report every mutant as detected.
  if (
    await isMutantDetected({rules, blockPath: '', description: ''}, denials)
  ) {
    throw new Error('The unchanged rules allow a replayed denial');
  }
  console.log(`Testing ${mutants.length} mutants on ${denials.length} denials`);

  let survivorCount = 0;
  for (const mutant of mutants) {
    const isDetected = await isMutantDetected(mutant, denials);
    const {line, description} = mutant;
    console.log(
      `${isDetected ? 'detected' : 'SURVIVED'} firestore.rules:${line} ${description}`,
    );
    survivorCount += isDetected ? 0 : 1;
  }
  console.log(`${survivorCount} of ${mutants.length} mutants survived`);
  process.exitCode = survivorCount > 0 ? 1 : 0;
});
