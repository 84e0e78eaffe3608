import {EMULATOR_ENVIRONMENT} from '../dev/emulatorSettings.mjs';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
