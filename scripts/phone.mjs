import {EMULATOR_PORTS} from '../dev/emulatorSettings.mjs';
import {printTestLogins, seedTestLogins} from '../dev/seed/testLogins.mjs';
import {runWithEmulators} from './support/emulatorProcess.mjs';
import {isPortInUse, requireCommand} from './support/prerequisites.mjs';
import {runCommand, runScript} from './support/processes.mjs';

const ports = Object.values(EMULATOR_PORTS);

async function prepareAndroid() {
  requireCommand('adb', "the Android SDK's platform tools");
  for (const port of ports) {
    await runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}

async function runDebugBuild(platform, expoArguments) {
  await seedTestLogins();
  printTestLogins();
  // The dev entry takes the emulators' host from Metro's address, and the
  // emulators listen on loopback only.
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = 'localhost';
  await runCommand('expo', [`run:${platform}`, ...expoArguments]);
}

await runScript(async ([platform, ...expoArguments]) => {
  if (platform === 'android') {
    await prepareAndroid();
  } else {
    requireCommand('xcodebuild', 'Xcode');
  }

  const portStates = await Promise.all(ports.map(isPortInUse));
  const areEmulatorsRunning = portStates.every(Boolean);
  if (areEmulatorsRunning) {
    await runDebugBuild(platform, expoArguments);
  } else {
    await runWithEmulators(() => runDebugBuild(platform, expoArguments), {
      isPersistent: true,
    });
  }
});
