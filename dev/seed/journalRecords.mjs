/**
 * Returns a journal entry whose body is one paragraph for each line of `text`,
 * which must be free of markup. `fields` override the rest.
 */
export function createEntryRecord({
  id = 'entry1',
  date = '2027-01-21',
  text = 'It was slower, and better.',
  ...fields
} = {}) {
  return {
    id,
    date,
    createdAt: Date.parse(date),
    title: '',
    bodyHtml: text
      .split('\n')
      .map((line) => `<p>${line}</p>`)
      .join(''),
    excerpt: text.slice(0, 160),
    lineage: {},
    promptId: null,
    promptText: '',
    templateId: null,
    bookmarked: false,
    ...fields,
  };
}
