import {openSync, readFileSync} from 'node:fs';
import {execa} from 'execa';
import waitUntil from 'p-wait-for';
import {startBucketServer} from '../../dev/bucket/bucketServer.mjs';
import {EMULATOR_PORTS, PROJECT_ID} from '../../dev/emulatorSettings.mjs';
import {adminFirestore} from '../../dev/seed/admin.mjs';
import {publishContent} from '../content/publishContent.mjs';
import {requireCommand, requireFreePorts} from './prerequisites.mjs';
import {
  interruptSignal,
  TOOL_ENVIRONMENT,
  trapInterrupts,
} from './processes.mjs';

const LOG_PATH = 'emulators.log';
const START_TIMEOUT_SECONDS = 180;
const START_ARGUMENTS = [
  'emulators:start',
  '--config=firebase.dev.json',
  '--only=auth,firestore,functions',
  // Runs all functions, one call at a time, in one process instead of one each.
  '--inspect-functions',
  `--project=${PROJECT_ID}`,
];
const PERSISTENCE_ARGUMENTS = [
  '--import=dev/.emulator-data',
  '--export-on-exit',
];

function spawnEmulators({isPersistent}) {
  const logDescriptor = openSync(LOG_PATH, 'w');
  return execa(
    'firebase',
    [...START_ARGUMENTS, ...(isPersistent ? PERSISTENCE_ARGUMENTS : [])],
    {
      // On a second SIGINT the CLI skips the export and leaves Java running. In
      // its own process group it receives only the one that this module sends.
      detached: true,
      env: {
        ...TOOL_ENVIRONMENT,
        FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SECONDS),
        // Tests always use the fake model.
        ...(!isPersistent && {MODEL_BASE_URL: ''}),
      },
      reject: false,
      stdio: ['ignore', logDescriptor, logDescriptor],
    },
  );
}

function checkReadiness(emulators) {
  const log = readFileSync(LOG_PATH, 'utf8');
  if (emulators.exitCode !== null) {
    throw new Error(`The emulators failed to start. See ${LOG_PATH}.`);
  }
  const isReady = log.includes('All emulators ready');
  if (isReady && log.includes('Failed to load function definition')) {
    throw new Error(`dev/functions/index.cjs failed to load. See ${LOG_PATH}.`);
  }
  return isReady;
}

/**
 * Starts the emulators and the fake bucket, loads the starter content, awaits
 * `task` and stops them. With `isPersistent`, their data outlasts the run.
 */
export async function runWithEmulators(task, {isPersistent = false} = {}) {
  requireCommand('firebase', 'Firebase CLI 14.27');
  requireCommand('java', 'Java 17 or later');
  await requireFreePorts(EMULATOR_PORTS);

  console.log(`Starting the emulators (log: ${LOG_PATH})`);
  trapInterrupts();
  const bucketServer = await startBucketServer({isPersistent});
  const emulators = spawnEmulators({isPersistent});
  try {
    // Not interruptible: a CLI that is stopped while it imports the saved data
    // replaces that data with a partial export.
    await waitUntil(() => checkReadiness(emulators), {
      interval: 200,
      timeout: {
        milliseconds: START_TIMEOUT_SECONDS * 1000,
        message: `The emulators did not start in ${START_TIMEOUT_SECONDS} s. See ${LOG_PATH}.`,
      },
    });
    await publishContent(adminFirestore, 'content');
    interruptSignal.throwIfAborted();
    await task();
  } finally {
    emulators.kill('SIGINT');
    console.log('Stopping the emulators');
    await emulators;
    await bucketServer.stop();
  }
}
