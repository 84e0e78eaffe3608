import {handleSchema} from '../../../functions/domain/profiles';

test('a handle is trimmed, lowercased and stripped of its at sign', () => {
  expect(handleSchema.parse(' @Ana_Ruiz ')).toBe('ana_ruiz');
});

test.each([
  ['@ab', 'handleLength'],
  ['a'.repeat(21), 'handleLength'],
  ['ana ruiz', 'handleCharacters'],
  ['ana@example.com', 'handleCharacters'],
  ['josé', 'handleCharacters'],
  ['__ana__', 'handleStart'],
])('the handle %s fails with %s', (handle, expectedKey) => {
  expect(handleSchema.safeParse(handle).error.issues[0].message).toBe(
    `profiles.editor.${expectedKey}`,
  );
});
