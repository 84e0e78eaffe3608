import fc from 'fast-check';

import {
  findReferences,
  parseReferences,
} from '../../../logic/scripture/references';

test.each([
  ['jn 3:16', ['John.3.16']],
  ['John 3:16-18', ['John.3.16-John.3.18']],
  ['1 Cor 13:4-7', ['1Cor.13.4-1Cor.13.7']],
  ['I John 1.9', ['1John.1.9']],
  ['John 3:16 (WEB)', ['John.3.16']],
  ['\u202d\u202dJohn\u202c \u202d3:16\u202c \u202dNIV\u202c', ['John.3.16']],
  ['Ps 23', ['Ps.23']],
  ['Song of Songs 2:1', ['Song.2.1']],
  ['John 3:16–4:2', ['John.3.16-John.4.2']],
  [' (JOHN\u00a03:16). ', ['John.3.16']],
  ['John ３：１６', ['John.3.16']],
  ['John 3:16 and Rom 8:28', ['John.3.16', 'Rom.8.28']],
  ['Jude 3', ['Jude.1.3']],
  ['Romans 14:24', ['Rom.14.24']],
  ['Romans 16:25-27', ['Rom.16.25-Rom.16.27']],
  ['John 3:35ff', ['John.3.35-John.3.36']],
  ['John 22:1', []],
  ['3 John 15', []],
  ['I am 5 minutes late', []],
  ['', []],
])('parseReferences(%j) returns %j', (text, expected) => {
  expect(parseReferences(text)).toEqual(expected);
});

test('findReferences returns indexes into the whole text', () => {
  expect(findReferences('🙏 Today\nSee john 3:16, 18.')).toEqual([
    {osis: 'John.3.16', startIndex: 13, endIndex: 22},
    {osis: 'John.3.18', startIndex: 24, endIndex: 26},
  ]);
});

test.each([
  ['My favorite is 1 John 4:19.', ['1John.4.19']],
  ['Read Isa 53:5 and Romans 8:28.', ['Isa.53.5', 'Rom.8.28']],
  ['It ends at Jude 24–25.', ['Jude.1.24-Jude.1.25']],
  ['I am 5 minutes late', []],
  ['I am 5 minutes late for 9:30', []],
  ['The time is 3:15, 4:10 at the latest', []],
  ['Is 5:30 fine?', []],
  ['John 22:1 does not exist', []],
])('findReferences(%j) finds %j', (text, expected) => {
  expect(findReferences(text).map(({osis}) => osis)).toEqual(expected);
});

test('findReferences returns ordered, disjoint spans for any text', () => {
  const token = fc.constantFrom(
    ...'John |Ps |Jude |3:16|1|99|0|-|, |; |.| |ff|\n'.split('|'),
  );

  fc.assert(
    fc.property(fc.array(token, {size: 'medium'}), (tokens) => {
      const indexes = findReferences(tokens.join('')).flatMap(
        ({startIndex, endIndex}) => [startIndex, endIndex],
      );
      expect(indexes).toEqual(
        indexes.toSorted((first, second) => first - second),
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
