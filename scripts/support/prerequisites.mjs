import isPortReachable from 'is-port-reachable';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the first of `commands` that exists, or throws `message`. */
function findExecutable(commands, message) {
  const executablePath = commands
    .map((command) => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(message);
  }
  return executablePath;
}

/** Throws unless `command`, which `productName` provides, is on PATH. */
export function requireCommand(command, productName) {
  findExecutable(
    [command],
    `"${command}" is not on PATH. Install ${productName}.`,
  );
}

export function findChromium() {
  const {CHROMIUM_PATH} = process.env;
  return CHROMIUM_PATH
    ? findExecutable(
        [CHROMIUM_PATH],
        `CHROMIUM_PATH is not an executable file: ${CHROMIUM_PATH}`,
      )
    : findExecutable(
        CHROMIUM_COMMANDS,
        '"chromium" is not on PATH. Install Chromium or set CHROMIUM_PATH.',
      );
}

export function isPortInUse(port) {
  return isPortReachable(port, {host: 'localhost'});
}

/** Throws if a port of `portsByServer`, `{<server name>: port}`, is in use. */
export async function requireFreePorts(portsByServer) {
  for (const [serverName, port] of Object.entries(portsByServer)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} is in use, and ${serverName} needs it. Stop the process that listens on it.`,
      );
    }
  }
}
