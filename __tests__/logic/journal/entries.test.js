import {
  buildTextFields,
  createExcerpt,
  getRetentionStart,
  MAX_BODY_LENGTH,
} from '../../../logic/journal/entries';

test('an entry holds 20,000 long words with formatting', () => {
  const html = `<p><b>Thanksgiving</b>${' faithfulness'.repeat(9)}</p>`.repeat(
    2000,
  );

  expect(buildTextFields(html, {}).bodyHtml).toBe(html);
});

test('buildTextFields rejects a body above the limit', () => {
  expect(() => buildTextFields('a'.repeat(MAX_BODY_LENGTH), {})).toThrow(
    RangeError,
  );
});

test.each([
  [{deletedAt: 10}, 10],
  [{deletedAt: 10, updatedAt: 5}, 10],
  [{deletedAt: 10, updatedAt: 20}, 20],
])('getRetentionStart(%j) is %i', (entry, expectedTime) => {
  expect(getRetentionStart(entry)).toBe(expectedTime);
});

test('an excerpt omits empty lines', () => {
  expect(createExcerpt('\nOne\n \nTwo')).toBe('One\nTwo');
});

test('an excerpt never ends inside a surrogate pair', () => {
  expect(createExcerpt('🙏'.repeat(200))).toBe(`${'🙏'.repeat(79)}…`);
});
