import {FieldValue} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {createTombstone} from '../documents/syncedFields.js';
import {getContentTitle, UNIQUE_FIELDS} from '../domain/content.js';
import {writeRevision} from './writeRevision.js';

async function requireUniqueValue({transaction, reference, fields}) {
  const field = UNIQUE_FIELDS[reference.parent.id];
  if (!field || fields[field] === null) {
    return;
  }
  const {docs} = await transaction.get(
    reference.parent.where(field, '==', fields[field]),
  );
  const other = docs.find(({id}) => id !== reference.id);
  if (other) {
    throw createRefusal({
      code: 'already-exists',
      reason: `${field}-taken`,
      message: `${other.ref.path} has the ${field} ${fields[field]}`,
      title: getContentTitle(other.data()),
    });
  }
}

function createTombstoneWriter(now) {
  return (transaction, published) => {
    if (published.exists) {
      transaction.set(published.ref, createTombstone(now));
    }
  };
}

export function saveContentDraft(request) {
  return writeRevision({
    ...request,
    action: 'save',
    draft: request.input.fields,
  });
}

/** The document loses its `starterHash`, after which `content:publish` skips it. */
export function publishContent(request) {
  const {fields} = request.input;
  return writeRevision({
    ...request,
    action: 'publish',
    draft: null,
    async writePublished(transaction, {ref: reference}) {
      await requireUniqueValue({transaction, reference, fields});
      transaction.set(reference, {
        ...fields,
        updatedAt: FieldValue.serverTimestamp(),
      });
    },
  });
}

export function unpublishContent(request) {
  return writeRevision({
    ...request,
    action: 'unpublish',
    draft: request.input.fields,
    writePublished: createTombstoneWriter(request.now),
  });
}

export function deleteContent(request) {
  return writeRevision({
    ...request,
    action: 'delete',
    draft: null,
    writePublished: createTombstoneWriter(request.now),
  });
}
