/** The emulator serves a query that has no index. Production rejects it. */
import {readFileSync} from 'node:fs';

import {globSync} from 'tinyglobby';

import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {QUERIES_BY_FILE} from '../support/firestoreQueries';

/** The start of a call that affects which index a query needs, up to its operator or direction. */
const CLAUSE_PATTERN =
  /\b((?:where|orderBy|collectionGroup|limitToLast|AggregateField\.\w+)\([^,()]*(?:,\s*'[^']*')?)/g;
const VARIABLE_NAME_PATTERN =
  /\b(?:where|orderBy|collectionGroup)\(\s*(?!FieldPath\.documentId)[^'\s]/;

const QUERY_FILES = globSync('{data,functions,scripts,web}/**/*.{js,mjs}', {
  ignore: ['**/node_modules', '**/dist'],
}).filter((file) => listCaptures(file, CLAUSE_PATTERN).length > 0);

function listCaptures(file, pattern) {
  return [...readFileSync(file, 'utf8').matchAll(pattern)].map(
    ([, capture]) => capture,
  );
}

/** Where a clause takes its field or collection from a variable, any string in the file may be its value. */
function listQuerySyntax(file) {
  const clauses = listCaptures(file, CLAUSE_PATTERN).map(
    (clause) => `${clause.replace(/\s/g, '')})`,
  );
  return VARIABLE_NAME_PATTERN.test(readFileSync(file, 'utf8'))
    ? [...clauses, ...listCaptures(file, /(?<!from )'([\w.]+)'/g)]
    : clauses;
}

function listIndexFields({contains, equal, order}) {
  return [
    ...contains.map((fieldPath) => ({fieldPath, arrayConfig: 'CONTAINS'})),
    ...equal.map((fieldPath) => ({fieldPath, order: 'ASCENDING'})),
    ...Object.keys(order).map((fieldPath) => ({
      fieldPath,
      order: order[fieldPath],
    })),
  ];
}

function getMode({order, arrayConfig}) {
  return order ?? arrayConfig;
}

function formatFields(fields) {
  return fields.map((field) => `${field.fieldPath} ${getMode(field)}`).join();
}

function hasCompositeIndex({collection, scope}, fields) {
  return indexes.some(
    (index) =>
      index.collectionGroup === collection &&
      index.queryScope === scope &&
      formatFields(index.fields) === formatFields(fields),
  );
}

/** An override replaces the automatic indexes of a field and its subfields, which have collection scope. */
function hasSingleFieldIndex({collection, scope}, field) {
  const override = fieldOverrides.find(
    ({collectionGroup, fieldPath}) =>
      collectionGroup === collection &&
      `${field.fieldPath}.`.startsWith(`${fieldPath}.`),
  );
  if (!override) {
    return scope === 'COLLECTION';
  }
  return override.indexes.some(
    (index) => index.queryScope === scope && getMode(index) === getMode(field),
  );
}

function isIndexed(query) {
  const fields = listIndexFields(query);
  // Firestore merges single-field indexes for a query of equality filters only.
  const needsComposite =
    fields.length > 1 && fields.length > query.equal.length;
  return (
    hasCompositeIndex(query, fields) ||
    (!needsComposite &&
      fields.every((field) => hasSingleFieldIndex(query, field)))
  );
}

test('QUERIES_BY_FILE has an entry for each file that filters or sorts', () => {
  expect(Object.keys(QUERIES_BY_FILE).sort()).toEqual([...QUERY_FILES].sort());
});

test('the queries are unchanged; otherwise update QUERIES_BY_FILE, then this snapshot', () => {
  const syntaxByFile = Object.fromEntries(
    QUERY_FILES.map((file) => [file, listQuerySyntax(file).join(' ')]),
  );

  expect(syntaxByFile).toMatchSnapshot();
});

describe.each(Object.entries(QUERIES_BY_FILE))('%s', (file, queries) => {
  test('QUERIES_BY_FILE lists each field that the file filters or sorts by', () => {
    const usedFields = listCaptures(file, /\b(?:where|orderBy)\(\s*'(.+?)'/g);

    const listedFields = queries
      .flatMap(listIndexFields)
      .map(({fieldPath}) => fieldPath);

    expect(listedFields).toEqual(expect.arrayContaining(usedFields));
  });

  test('QUERIES_BY_FILE lists each collection group that the file queries', () => {
    const usedGroups = listCaptures(file, /\bcollectionGroup\([^')]*'(.+?)'/g);

    const listedGroups = queries
      .filter(({scope}) => scope === 'COLLECTION_GROUP')
      .map(({collection}) => collection);

    expect(listedGroups).toEqual(expect.arrayContaining(usedGroups));
  });

  test('each query has an index', () => {
    expect(queries.filter((query) => !isIndexed(query))).toEqual([]);
  });
});
