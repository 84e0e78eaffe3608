import {Agent} from 'node:http';

import NodeXMLHttpRequest from 'xhr2';

import {EMULATOR_ENVIRONMENT} from '../dev/emulatorSettings.mjs';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

// The emulator closes a connection after each WebChannel response. A request
// on a reused one fails, and WebChannel then backs off for seconds.
NodeXMLHttpRequest.nodejsSet({httpAgent: new Agent({keepAlive: false})});

// The phone's build of Firestore needs XMLHttpRequest. It passes an empty body
// with each GET, which the standard ignores and xhr2 warns of.
global.XMLHttpRequest = class extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || null);
  }
};
