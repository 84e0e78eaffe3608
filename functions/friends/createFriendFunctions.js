import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {FRIENDSHIP_KINDS} from '../domain/friends.js';
import {documentIdSchema} from '../domain/ids.js';
import {blockUser, unblockUser} from './blocks.js';
import {
  acceptFriendship,
  removeFriendship,
  requestFriendship,
} from './friendRequests.js';

const pairSchema = z.object({otherId: documentIdSchema});

export function createFriendFunctions({firestore}) {
  function createPairCallable(handler, schema = pairSchema) {
    return createCallable({schema, handler, dependencies: {firestore}});
  }

  return {
    requestFriendship: createPairCallable(
      requestFriendship,
      pairSchema.extend({kind: z.enum(FRIENDSHIP_KINDS)}),
    ),
    acceptFriendship: createPairCallable(acceptFriendship),
    removeFriendship: createPairCallable(removeFriendship),
    blockUser: createPairCallable(blockUser),
    unblockUser: createPairCallable(unblockUser),
  };
}
