import * as fileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {files} from '../../../services/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  DocumentDirectoryPath: '/Documents',
  appendFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
  uploadFiles: jest.fn(),
  write: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn()},
}));

const URL = 'https://bucket.example/photo.jpg';

afterEach(() => jest.resetAllMocks());

test('importFile moves a file into a directory that iCloud does not back up', async () => {
  await files.documents.importFile('media/photo.jpg', 'file:///tmp/1.jpg');

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/Documents/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    'file:///tmp/1.jpg',
    '/Documents/media/photo.jpg',
  );
});

test('uploadFile sends the raw bytes with PUT', async () => {
  fileSystem.uploadFiles.mockReturnValue({promise: {statusCode: 200}});

  await files.documents.uploadFile('photo.jpg', {
    url: URL,
    contentType: 'image/jpeg',
  });

  expect(fileSystem.uploadFiles.mock.lastCall[0]).toMatchObject({
    toUrl: URL,
    method: 'PUT',
    binaryStreamOnly: true,
    headers: {'Content-Type': 'image/jpeg'},
    files: [{filepath: '/Documents/photo.jpg', filetype: 'image/jpeg'}],
  });
});

test('downloadFile does not keep the body of an error response', async () => {
  fileSystem.downloadFile.mockReturnValue({promise: {statusCode: 403}});

  await expect(files.cache.downloadFile('photo.jpg', URL)).rejects.toThrow(
    'HTTP 403',
  );
  expect(fileSystem.moveFile).not.toHaveBeenCalled();
});

test('readBytes reads one range', async () => {
  fileSystem.read.mockResolvedValue('AQID');

  const bytes = await files.readBytes('file:///1.mp4', 40, 3);

  expect([...bytes]).toEqual([1, 2, 3]);
  expect(fileSystem.read).toHaveBeenCalledWith(
    'file:///1.mp4',
    3,
    40,
    'base64',
  );
});

test('patchFile writes in place', async () => {
  await files.patchFile('file:///1.mp4', [
    {position: 40, bytes: Uint8Array.of(1, 2, 3)},
  ]);

  expect(fileSystem.write).toHaveBeenCalledWith(
    'file:///1.mp4',
    'AQID',
    40,
    'base64',
  );
});

test('a written file is shared from the cache under its name', async () => {
  fileSystem.exists.mockResolvedValue(true);
  const file = {name: 'Journal.pdf', contentType: 'application/pdf'};
  const uri = await files.writeTemporaryFile({...file, base64: 'AQID'});

  await files.shareFile({...file, uri});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///Caches/files/Journal.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shareFiles opens one share sheet for every file', async () => {
  const urls = ['file:///Caches/1.pdf', 'file:///Caches/2.pdf'];

  await files.shareFiles({
    files: urls.map((uri) => ({uri})),
    contentType: 'application/pdf',
  });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls,
    type: 'application/pdf',
  });
});

test('openTemporaryFile appends each chunk to a file in the cache', async () => {
  fileSystem.exists.mockResolvedValue(true);
  const file = await files.openTemporaryFile({name: 'data.zip'});

  await file.append(new Uint8Array([1, 2, 3]));

  expect(fileSystem.appendFile).toHaveBeenCalledWith(
    'file:///Caches/files/data.zip',
    'AQID',
    'base64',
  );
});
