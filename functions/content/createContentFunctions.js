import {z} from 'zod';

import {createStaffCallable} from '../callable/createStaffCallable.js';
import {
  CONTENT_COLLECTIONS,
  DRAFT_SCHEMAS,
  PUBLISH_SCHEMAS,
} from '../domain/content.js';
import {
  deleteContent,
  publishContent,
  saveContentDraft,
  unpublishContent,
} from './contentHandlers.js';

const itemSchema = z.object({
  collection: z.enum(CONTENT_COLLECTIONS),
  itemId: z.string().regex(/^[A-Za-z0-9-]{1,100}$/),
  baseRevision: z.int().min(0),
});

function createSaveSchema(fieldSchemas) {
  return z.discriminatedUnion(
    'collection',
    CONTENT_COLLECTIONS.map((collection) =>
      itemSchema.extend({
        collection: z.literal(collection),
        fields: fieldSchemas[collection],
      }),
    ),
  );
}

export function createContentFunctions(dependencies) {
  const createEditorCallable = (handler, schema) =>
    createStaffCallable({role: 'editor', schema, handler, dependencies});
  const draftSchema = createSaveSchema(DRAFT_SCHEMAS);

  return {
    saveContentDraft: createEditorCallable(saveContentDraft, draftSchema),
    publishContent: createEditorCallable(
      publishContent,
      createSaveSchema(PUBLISH_SCHEMAS),
    ),
    unpublishContent: createEditorCallable(unpublishContent, draftSchema),
    deleteContent: createEditorCallable(deleteContent, itemSchema),
  };
}
