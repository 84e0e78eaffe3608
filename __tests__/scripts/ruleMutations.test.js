import {listMutants} from '../../scripts/ruleMutations/listMutants.mjs';

function listBlockMutants(statement) {
  return listMutants(`service cloud.firestore {
    match /databases/{database}/documents {
      match /notes/{noteId} { ${statement} }
      match /tags/{tagId} { allow read: if isTagReader(); }
    }
  }`).filter(({blockPath}) => blockPath === '/notes/{noteId}');
}

function listDescriptions(statement) {
  return listBlockMutants(statement).map(({description}) => description);
}

test.each([
  ['a && f(b, c)', ['a', 'f(b, c)']],
  ['a || (b && c)', ['b', 'c']],
  ['a ? b : c && d', ['b', 'c && d', 'c', 'd']],
  ["a.matches('https?://(x && y')", []],
])('the condition %s and its parts %j are weakened', (condition, parts) => {
  expect(listDescriptions(`allow read, write: if ${condition};`)).toEqual(
    [condition, ...parts].map((text) => `${text} → true`),
  );
});

test('each operation that a block denies by default is allowed', () => {
  expect(listDescriptions('allow read, create: if a;')).toEqual([
    'a → true',
    'add allow update: if true;',
    'add allow delete: if true;',
  ]);
});

test('a mutant differs from its block in one operand', () => {
  const {rules} = listBlockMutants('allow read, write: if a && b;').at(-1);

  expect(rules).toContain('{ allow read, write: if a && true; }');
});

test('a mutant omits the unrelated blocks', () => {
  const [{rules}] = listBlockMutants('allow read, write: if a;');

  expect(rules).not.toContain('/tags/');
});
