import NodeXMLHttpRequest from 'xhr2';

import {EMULATOR_ENVIRONMENT} from '../dev/emulatorSettings.mjs';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

// The phone's build of Firestore needs XMLHttpRequest. It passes an empty body
// with each GET, which the standard ignores and xhr2 warns of.
global.XMLHttpRequest = class extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || null);
  }
};
