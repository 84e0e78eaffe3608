import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

import {bibleText} from '../../../services/native/bibleText';

jest.mock('expo-asset', () => ({Asset: {fromModule: jest.fn()}}));
jest.mock('expo-file-system', () => ({File: jest.fn()}));
jest.mock('../../../assets/bible/kjv_John.bible', () => 7);

test('readBook parses the local file of the asset', async () => {
  const files = {'file:///cache/7.bible': '[[{"text": "In the beginning"}]]'};
  Asset.fromModule.mockImplementation((moduleId) => ({
    downloadAsync: async () => ({localUri: `file:///cache/${moduleId}.bible`}),
  }));
  File.mockImplementation((uri) => ({text: async () => files[uri]}));

  const chapters = await bibleText.readBook({
    translation: 'kjv',
    bookId: 'John',
  });

  expect(chapters).toEqual([[{text: 'In the beginning'}]]);
});
