import {
  getContentTitle,
  MAX_LENGTHS,
  UNIQUE_FIELDS,
} from '@streamside/functions/domain/content';
import {isLiveRecord} from '@streamside/functions/domain/records';
import {normalizeSearchText} from '@streamside/functions/domain/searchText';

import {translate} from '../../../logic/localization/translate';
import {CONTENT_KINDS} from './contentKinds';

export function pickFormFields(collection, source) {
  return Object.fromEntries(
    Object.entries(CONTENT_KINDS[collection].emptyFields).map(
      ([name, emptyValue]) => [name, source?.[name] ?? emptyValue],
    ),
  );
}

function getStatus({published, draft}) {
  if (published) {
    return draft ? 'changed' : 'published';
  }
  return draft ? 'draft' : 'new';
}

/**
 * Returns the editor's view of one item. `fields` are its newest values on the
 * server, and `published` is the document that members have, if any.
 */
export function createContentItem({
  collection,
  id,
  published,
  edit,
  unsavedWork,
}) {
  const draft = edit?.draft;
  return {
    collection,
    id,
    published,
    unsavedWork,
    status: getStatus({published, draft}),
    revision: edit?.revision ?? 0,
    editedAt: edit?.editedAt ?? 0,
    fields: pickFormFields(collection, draft ?? published),
  };
}

export function getNewestFields(item) {
  return item.unsavedWork?.fields ?? item.fields;
}

function compareItems(first, second) {
  return (
    Boolean(second.unsavedWork) - Boolean(first.unsavedWork) ||
    second.editedAt - first.editedAt ||
    getContentTitle(first.fields).localeCompare(getContentTitle(second.fields))
  );
}

/** Joins the three sources by item ID: unsaved work first, then by last edit. A deleted item has the status `new`. */
export function joinContentItems({
  collection,
  documents,
  edits,
  unsavedRecords,
}) {
  const publishedById = new Map(
    documents.filter(isLiveRecord).map((item) => [item.id, item]),
  );
  const editsById = new Map(edits.map((edit) => [edit.itemId, edit]));
  const unsavedById = new Map(
    unsavedRecords.map((work) => [work.itemId, work]),
  );
  const ids = new Set([
    ...publishedById.keys(),
    ...editsById.keys(),
    ...unsavedById.keys(),
  ]);
  return [...ids]
    .map((id) =>
      createContentItem({
        collection,
        id,
        published: publishedById.get(id),
        edit: editsById.get(id),
        unsavedWork: unsavedById.get(id),
      }),
    )
    .sort(compareItems);
}

export const ITEM_FILTERS = {
  all: ({status, unsavedWork}) => status !== 'new' || Boolean(unsavedWork),
  published: ({published}) => Boolean(published),
  drafts: ({status, unsavedWork}) =>
    ['draft', 'changed'].includes(status) || Boolean(unsavedWork),
};

/** Returns the items whose fields contain every word of `query`. */
export function searchContentItems(items, query) {
  const words = normalizeSearchText(query).split(' ');
  return items.filter((item) => {
    const text = normalizeSearchText(
      Object.values(getNewestFields(item)).join(' '),
    );
    return words.every((word) => text.includes(word));
  });
}

/** Returns the other published document that has the unique value in `fields`. */
export function findCollidingDocument({items, item, fields}) {
  const field = UNIQUE_FIELDS[item.collection];
  return fields[field]
    ? items.find(
        ({id, published}) =>
          id !== item.id && published?.[field] === fields[field],
      )?.published
    : undefined;
}

export function formatContentTitle(fields) {
  return getContentTitle(fields).trim() || translate('editor.untitled');
}

/** Returns the fields of a duplicate, which has no date. */
export function createCopyFields(fields) {
  const titleField = 'title' in fields ? 'title' : 'name';
  const title = translate('editor.copyTitle', {
    title: formatContentTitle(fields),
  });
  return {
    ...fields,
    ...('date' in fields && {date: null}),
    ...(title.length <= MAX_LENGTHS[titleField] && {[titleField]: title}),
  };
}
