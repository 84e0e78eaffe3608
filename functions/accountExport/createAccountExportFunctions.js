import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {EXPORT_SECTIONS} from '../domain/accountExport.js';
import {readExportPage, readFirstExportPages} from './readExportPage.js';

const DOCUMENT_PATH_PATTERN = /^[^/]+\/[^/]+(\/[^/]+\/[^/]+)*$/;

export function createAccountExportFunctions({firestore}) {
  const options = {
    dependencies: {firestore},
    allowsSuspended: true,
    memory: '512MiB',
  };
  return {
    readFirstExportPages: createCallable({
      schema: z.object({}),
      handler: readFirstExportPages,
      ...options,
    }),
    readExportPage: createCallable({
      schema: z.object({
        section: z.enum(EXPORT_SECTIONS),
        cursor: z.string().max(1500).regex(DOCUMENT_PATH_PATTERN).nullable(),
      }),
      handler: readExportPage,
      ...options,
    }),
  };
}
