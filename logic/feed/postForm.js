import {z} from 'zod';

import {createTextSchema} from '../forms/textSchema';
import {formatReference} from '../scripture/osis';
import {parseReferences} from '../scripture/references';
import {getSiteName, normalizeUrl} from './links';

export const MAX_POST_LENGTH = 5000;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_RESOURCE_TITLE_LENGTH = 120;
export const MAX_URL_LENGTH = 2000;
export const MAX_PASSAGE_LENGTH = 120;
export const MAX_POST_ATTACHMENT_COUNT = 10;

const tooLongKey = 'feed.errors.tooLong';

const postFields = {
  body: createTextSchema({maxLength: MAX_POST_LENGTH, tooLongKey}),
  attachments: z
    .array(z.any())
    .max(MAX_POST_ATTACHMENT_COUNT, 'feed.errors.tooManyAttachments'),
};

const postSchema = z
  .object(postFields)
  .refine(({body, attachments}) => body || attachments.length > 0, {
    path: ['body'],
    error: 'feed.errors.postEmpty',
  });

const resourceSchema = z
  .object({
    title: createTextSchema({
      maxLength: MAX_RESOURCE_TITLE_LENGTH,
      requiredKey: 'feed.errors.titleRequired',
      tooLongKey,
    }),
    url: createTextSchema({maxLength: MAX_URL_LENGTH, tooLongKey})
      .transform((text) => text && normalizeUrl(text))
      .refine((url) => !url || getSiteName(url), 'feed.errors.urlInvalid'),
    passage: createTextSchema({
      maxLength: MAX_PASSAGE_LENGTH,
      tooLongKey,
    }).refine(
      (text) => !text || parseReferences(text).length > 0,
      'feed.errors.passageInvalid',
    ),
    ...postFields,
  })
  .refine(
    ({url, passage, attachments}) => url || passage || attachments.length > 0,
    {
      path: ['url'],
      error: 'feed.errors.resourceEmpty',
    },
  )
  .transform(({passage, ...fields}) => ({
    ...fields,
    osis: passage && parseReferences(passage).join(','),
  }));

/** The schema of each `kind`, from form values to stored fields. */
export const POST_SCHEMAS = {post: postSchema, resource: resourceSchema};

export const commentSchema = z.object({
  body: createTextSchema({
    maxLength: MAX_COMMENT_LENGTH,
    requiredKey: 'feed.errors.commentEmpty',
    tooLongKey,
  }),
});

export function getPostValues({
  title = '',
  body = '',
  url = '',
  osis = '',
  attachments = [],
} = {}) {
  return {title, body, url, passage: formatReference(osis), attachments};
}

/** Returns the fields of a new post that has no content yet. */
export function buildEmptyPost({groupId, authorId, kind}) {
  return {
    groupId,
    authorId,
    kind,
    title: '',
    body: '',
    url: '',
    osis: '',
    attachments: [],
    pinned: false,
    commenterIds: [],
    reactorIds: [],
  };
}

/** Returns only the `fields` that differ from those of `post`. */
export function buildPostChanges(post, fields) {
  const serializeValue = (value) =>
    Array.isArray(value) ? value.map(({id}) => id).join() : value;
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => serializeValue(value) !== serializeValue(post[name]),
    ),
  );
}
