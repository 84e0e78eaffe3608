import {execa} from 'execa';

/** Keeps the development tools from contacting outside hosts. */
export const TOOL_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

const interruptController = new AbortController();

/** Aborts on the first signal after `trapInterrupts()`. */
export const interruptSignal = interruptController.signal;

/** Replaces the immediate exit on Ctrl-C, so that `finally` blocks run. */
export function trapInterrupts() {
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => interruptController.abort());
  }
}

/** Runs `command` in the foreground until it exits or the script is interrupted. */
export async function runCommand(command, commandArguments) {
  await execa(command, commandArguments, {
    cancelSignal: interruptSignal,
    env: TOOL_ENVIRONMENT,
    preferLocal: true,
    stdio: 'inherit',
  });
}

/** Calls `main` with the command-line arguments and reports a failure in one line. */
export async function runScript(main) {
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    if (!interruptSignal.aborted) {
      console.error(error.message);
    }
    process.exitCode = 1;
  }
}
