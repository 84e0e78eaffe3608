import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {documentIdSchema} from '../domain/ids.js';
import {MAX_NAME_LENGTH, profileSchema} from '../domain/profiles.js';
import {readHiddenProfile} from './readHiddenProfile.js';
import {refreshProfile} from './refreshProfile.js';
import {saveProfile} from './saveProfile.js';
import {searchPeople} from './searchPeople.js';

export function createProfileFunctions({firestore}) {
  const dependencies = {firestore};
  return {
    saveProfile: createCallable({
      schema: profileSchema,
      handler: saveProfile,
      dependencies,
    }),
    refreshProfile: createCallable({
      schema: z.object({}),
      handler: refreshProfile,
      dependencies,
    }),
    readHiddenProfile: createCallable({
      schema: z.object({otherId: documentIdSchema}),
      handler: readHiddenProfile,
      dependencies,
    }),
    searchPeople: createCallable({
      schema: z.object({text: z.string().trim().min(1).max(MAX_NAME_LENGTH)}),
      handler: searchPeople,
      dependencies,
    }),
  };
}
