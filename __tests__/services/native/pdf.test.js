import {generatePDF} from 'react-native-html-to-pdf';

import {files} from '../../../services/native/files';
import {pdf} from '../../../services/native/pdf';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('../../../services/native/files', () => ({
  files: require('../../../dev/fakes/files').createFakeFiles(),
}));

const REQUEST = {
  html: '<p>Amen</p>',
  page: {width: 420, height: 595, margin: 54},
  directory: 'exports/',
  name: 'Journal.pdf',
};

beforeEach(() => {
  files.contents.clear();
  generatePDF
    .mockReset()
    .mockImplementation(async () => ({filePath: files.addTemporaryFile([1])}));
});

afterEach(() => jest.useRealTimers());

test('createFile converts to white pages of the requested size', async () => {
  await pdf.createFile(REQUEST);

  expect(generatePDF).toHaveBeenCalledWith({
    html: REQUEST.html,
    width: 420,
    height: 595,
    padding: 54,
    bgColor: '#FFFFFF',
  });
});

test('open shares the file from the cache, under its name', async () => {
  await (await pdf.createFile(REQUEST)).open();

  expect(files.sharedFiles).toMatchObject([
    {uri: 'file:///cache/exports/Journal.pdf', contentType: 'application/pdf'},
  ]);
});

test('remove leaves no file', async () => {
  await (await pdf.createFile(REQUEST)).remove();

  expect(files.contents.size).toBe(0);
});

test('createFile rejects html that exceeds the byte limit', async () => {
  const html = '祷'.repeat(5_000_001);

  await expect(pdf.createFile({...REQUEST, html})).rejects.toThrow(RangeError);
});

test('createFile rejects when the conversion never settles', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValue(new Promise(() => {}));

  const result = pdf.createFile(REQUEST);
  jest.runOnlyPendingTimers();

  await expect(result).rejects.toThrow('exceeded');
});
