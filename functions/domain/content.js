/** The rules of editorial content, shared by the form and the server. Error messages are translation keys. */
import {z} from 'zod';

import {DISCIPLINES} from './disciplines.js';
import {parsePassage} from './passageReference.js';

// The limits of a challenge must fit the rules of `challengeEnrollments`.
export const MAX_TASK_COUNT = 100;
export const MAX_LENGTHS = {
  title: 120,
  name: 60,
  habitName: 60,
  passageRef: 80,
  verseRef: 80,
  summary: 1000,
  verseText: 1000,
  reflection: 1000,
  caution: 2000,
  url: 2048,
  task: 500,
  body: 50_000,
};

const REQUIRED_KEY = 'editor.errors.required';
const httpsUrlSchema = z
  .url({hostname: z.regexes.domain})
  .regex(/^https:\/\/[^\s/]\S*$/i);

function createTextSchema(field) {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= MAX_LENGTHS[field], {
      error: 'editor.errors.tooLong',
      abort: true,
    });
}

function createDraftSchema(textFields, otherFields) {
  return z.object({
    discipline: z.enum(DISCIPLINES),
    ...Object.fromEntries(
      textFields.map((field) => [field, createTextSchema(field)]),
    ),
    ...otherFields,
  });
}

function requireText(field) {
  return createTextSchema(field).min(1, REQUIRED_KEY);
}

function requirePassage(field) {
  return requireText(field).refine(parsePassage, 'editor.errors.reference');
}

/** A draft can be incomplete, so only types and lengths are checked. */
export const DRAFT_SCHEMAS = {
  devotionals: createDraftSchema(
    ['title', 'passageRef', 'body', 'reflection'],
    {
      date: z.iso.date('editor.errors.date').nullable(),
    },
  ),
  challenges: createDraftSchema(['title', 'summary', 'caution'], {
    tasks: z.array(createTextSchema('task')).min(1).max(MAX_TASK_COUNT),
  }),
  libraryItems: createDraftSchema(['title', 'summary', 'url', 'body'], {
    type: z.enum(['article', 'video']),
  }),
  themes: createDraftSchema([
    'name',
    'verseRef',
    'verseText',
    'summary',
    'habitName',
  ]),
};

export const CONTENT_COLLECTIONS = Object.keys(DRAFT_SCHEMAS);

/** Each converts the fields of a complete draft to the document that members read. */
export const PUBLISH_SCHEMAS = {
  devotionals: DRAFT_SCHEMAS.devotionals
    .extend({
      title: requireText('title'),
      passageRef: requirePassage('passageRef'),
      body: requireText('body'),
      reflection: requireText('reflection'),
    })
    .transform((fields) => {
      const {osis, label} = parsePassage(fields.passageRef);
      return {...fields, passageRef: label, passageOsis: osis};
    }),

  challenges: DRAFT_SCHEMAS.challenges
    .extend({
      title: requireText('title'),
      summary: requireText('summary'),
      tasks: z.array(requireText('task')).min(1).max(MAX_TASK_COUNT),
    })
    .transform((fields) => ({...fields, durationDays: fields.tasks.length})),

  libraryItems: DRAFT_SCHEMAS.libraryItems
    .extend({
      title: requireText('title'),
      summary: requireText('summary'),
      url: createTextSchema('url').refine(
        (url) => url === '' || httpsUrlSchema.safeParse(url).success,
        'editor.errors.url',
      ),
    })
    .refine(({type, url}) => type !== 'video' || url !== '', {
      path: ['url'],
      error: REQUIRED_KEY,
    })
    .refine(
      ({type, url, body}) => type !== 'article' || url !== '' || body !== '',
      {
        path: ['body'],
        error: 'editor.errors.articleSource',
      },
    )
    .transform((fields) => ({...fields, url: fields.url || null})),

  themes: DRAFT_SCHEMAS.themes.extend({
    name: requireText('name'),
    verseRef: requirePassage('verseRef').transform(
      (text) => parsePassage(text).label,
    ),
    verseText: requireText('verseText'),
    summary: requireText('summary'),
    habitName: requireText('habitName'),
  }),
};

/** The field whose non-null value at most one published item of the collection has. */
export const UNIQUE_FIELDS = {devotionals: 'date', themes: 'discipline'};

export function getContentTitle(fields) {
  return fields.title ?? fields.name;
}
