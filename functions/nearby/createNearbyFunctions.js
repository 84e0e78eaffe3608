import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {mapPresenceSchema, nearbyQuerySchema} from '../domain/nearby.js';
import {listNearbyPeople} from './listNearbyPeople.js';
import {deleteMapPresence, saveMapPresence} from './mapPresence.js';

export function createNearbyFunctions(dependencies) {
  return {
    saveMapPresence: createCallable({
      schema: mapPresenceSchema,
      handler: saveMapPresence,
      dependencies,
    }),
    deleteMapPresence: createCallable({
      schema: z.object({}),
      handler: deleteMapPresence,
      dependencies,
    }),
    listNearbyPeople: createCallable({
      schema: nearbyQuerySchema,
      handler: listNearbyPeople,
      dependencies,
    }),
  };
}
