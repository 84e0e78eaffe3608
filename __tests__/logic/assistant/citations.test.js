import {assistantRequestSchema} from '@streamside/functions/domain/assistant';

import {limitPassages} from '../../../logic/assistant/question';
import {splitReply} from '../../../logic/assistant/replySections';
import {findCitations} from '../../../logic/scripture/citations';

test.each([
  ['See John 22:1 and Psalm 151:3.', ['John.22.1', 'Ps.151.3']],
  ['what does psalm 23 mean', ['Ps.23']],
  ['Read Matthew 5–7 (and 1 John 4:8).', ['Matt.5-Matt.7', '1John.4.8']],
  ['John 3:16, 18; 4:2', ['John.3.16', 'John.3.18', 'John.4.2']],
  ['Song of Solomon 2:1 and Jude 24', ['Song.2.1', 'Jude.1.24']],
  ['John 3:16, that is, Jn 3:16', ['John.3.16']],
  ['John\u202f3:16\u201117', ['John.3.16-John.3.17']],
  ['Read John 15:5. 2 things stand out.', ['John.15.5']],
  ['John wrote it for 7 churches.', []],
  ['At 7:30, or on Sunday 10:30, it is 3:15.', []],
])('findCitations(%j) finds %j', (text, expected) => {
  expect(findCitations(text).map(({osis}) => osis)).toEqual(expected);
});

test.each([
  'Hezekiah 3:1',
  '3 Corinthians 2:1',
  '4 John 1:2',
  'Jude 2:1',
  'John 3:0',
  'Psalm 119:1000',
])('%s is a citation without a passage', (label) => {
  expect(findCitations(`As ${label} says.`)).toMatchObject([
    {osis: null, label},
  ]);
});

test('splitReply gives a passage to the first paragraph that cites it', () => {
  expect(splitReply('See John 15:5.\n\nAgain, John 15:5.')).toMatchObject([
    {text: 'See John 15:5.', citations: [{label: 'John 15:5'}]},
    {text: 'Again, John 15:5.', citations: []},
  ]);
});

test('splitReply ignores a verb that is also a book', () => {
  expect(splitReply('Then mark 2 words.')[0].citations).toEqual([]);
});

test('limitPassages shortens long passages to what the server accepts', () => {
  const passages = limitPassages(
    Array(7).fill({label: 'Psalm 119', text: 'a'.repeat(13_000)}),
  );

  expect(
    assistantRequestSchema.shape.passages.safeParse(passages).success,
  ).toBe(true);
});
