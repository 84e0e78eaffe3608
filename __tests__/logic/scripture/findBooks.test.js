import {findBooks} from '../../../logic/scripture/findBooks';

test.each([
  ['thess', ['1Thess', '2Thess']],
  ['jn 3', ['John']],
  ['Revelations', ['Rev']],
  ['first john', ['1John']],
  ['Song of Songs', ['Song']],
  ['Tobit', []],
  ['telephone', []],
])('%j finds %j', (query, expectedIds) => {
  expect(findBooks(query).map(({id}) => id)).toEqual(expectedIds);
});
