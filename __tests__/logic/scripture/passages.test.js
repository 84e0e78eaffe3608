import {buildBibleAppUrl} from '../../../logic/scripture/bibleApps';
import {formatReference} from '../../../logic/scripture/osis';
import {listVerses, resolvePassage} from '../../../logic/scripture/passages';
import {readBookFile} from '../../support/bibleText';

test.each([
  ['Ps.23', 'Psalm 23'],
  ['John.3.16-John.4.2', 'John 3:16–4:2'],
  ['John.3.16,John.3.18', 'John 3:16, 18'],
  ['Unknown.1', ''],
])('formatReference(%j) returns %j', (osis, expected) => {
  expect(formatReference(osis)).toBe(expected);
});

test.each([
  ['John.22.1', 'web', 'John has 21 chapters.'],
  ['John.3.37', 'web', 'John 3 has 36 verses.'],
  ['Rom.14.24', 'kjv', 'Romans 14 has 23 verses.'],
  ['John.4-John.3', 'web', 'That doesn’t look like a Bible reference.'],
])(
  'resolvePassage explains why %s is not in %s',
  (osis, translation, expected) => {
    expect(resolvePassage(osis, translation).missingMessage).toBe(expected);
  },
);

test('listVerses crosses a chapter boundary', () => {
  const {ranges} = resolvePassage('John.3.35-John.4.2', 'web');
  const chapters = readBookFile({translation: 'web', bookId: 'John'});

  expect(listVerses(ranges, {John: chapters}).map(({verse}) => verse)).toEqual([
    35, 36, 1, 2,
  ]);
});

test.each([
  [
    'youVersion',
    'John.3.16-John.3.18',
    'web',
    'https://www.bible.com/bible/206/JHN.3.16-18.WEBUS',
  ],
  ['youVersion', 'Ps.23', 'kjv', 'https://www.bible.com/bible/1/PSA.23.KJV'],
  [
    'youVersion',
    'John.3.1-John.4.2',
    'kjv',
    'https://www.bible.com/bible/1/JHN.3.1.KJV',
  ],
  ['oliveTree', 'John.3.16', 'web', 'olivetree://bible/43.3.16'],
  [
    'bibleGateway',
    'John.3',
    'kjv',
    'https://www.biblegateway.com/passage/?search=John%203&version=KJV',
  ],
])(
  'buildBibleAppUrl links %s to %s',
  (bibleApp, osis, translation, expected) => {
    expect(buildBibleAppUrl({bibleApp, osis, translation})).toBe(expected);
  },
);
