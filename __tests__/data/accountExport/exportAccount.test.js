import {randomBytes} from 'node:crypto';

import {EXPORT_SECTIONS} from '@streamside/functions/domain/accountExport';
import {strFromU8, unzipSync} from 'fflate';

import {exportAccount} from '../../../data/accountExport/exportAccount';
import {CHUNK_BYTES} from '../../../data/accountExport/writeMedia';
import {callFunction} from '../../../data/backend/callFunction';
import {openLocalStore} from '../../../data/sync/localStore';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeCrashReporter} from '../../../dev/fakes/crashReporter';
import {createFakeFiles} from '../../../dev/fakes/files';
import {createFakeStorageOpener} from '../../../dev/fakes/storage';

jest.mock('../../../data/backend/callFunction');

const VIDEO_PATH = 'ana/clip.mp4';
const VIDEO_URI = `file:///documents/media/ana/${VIDEO_PATH}`;

let files;
let store;
let uploads;
let pagesBySection;
let controller;

beforeEach(async () => {
  files = createFakeFiles();
  store = await openLocalStore({
    storage: createFakeStorageOpener()('account-ana'),
    clock: createFakeClock(),
  });
  uploads = [];
  pagesBySection = {};
  controller = new AbortController();
  callFunction.mockReset().mockImplementation(async (_backend, name, input) => {
    if (name === 'readFirstExportPages') {
      return Object.fromEntries(
        EXPORT_SECTIONS.map((section) => [section, getPage(section, 0)]),
      );
    }
    if (name === 'readExportPage') {
      return getPage(input.section, input.cursor);
    }
    throw new Error(`${name} is unreachable`);
  });
});

function getPage(section, index) {
  const pages = pagesBySection[section] ?? [[]];
  return {
    records: pages[index],
    cursor: index + 1 < pages.length ? index + 1 : null,
  };
}

function runExport(onProgress = () => {}) {
  return exportAccount({
    services: {files, crashReporter: createFakeCrashReporter()},
    session: {userId: 'ana', store, mediaStore: {listUploads: () => uploads}},
    date: '2027-01-22',
    signal: controller.signal,
    onProgress,
  });
}

async function exportEntries() {
  await (await runExport()).file.shareFile();
  return unzipSync(files.sharedFiles[0].bytes);
}

async function exportRecords(name) {
  return JSON.parse(strFromU8((await exportEntries())[`${name}.json`]));
}

function queueVideo(content) {
  files.contents.set(VIDEO_URI, content);
  uploads.push({storagePath: VIDEO_PATH});
}

test('the pages of a section become one JSON array', async () => {
  const records = [
    {id: 'a', name: '祷告 🙏'},
    {id: 'b', name: '"Read"\n'},
  ];
  pagesBySection.habits = [[records[0]], [], [records[1]]];

  expect(await exportRecords('habits')).toEqual(records);
});

test('sections of one page each take one call in total', async () => {
  await runExport();

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('changes that the server lacks are included', async () => {
  pagesBySection.habits = [[{id: 'a', name: 'Old name'}]];
  await store.saveRecord('habits', 'a', {name: 'Renamed'});
  await store.saveRecord('habits', 'b', {name: 'Added'});

  expect(await exportRecords('habits')).toEqual([
    {id: 'a', name: 'Renamed'},
    {id: 'b', name: 'Added'},
  ]);
});

test('drafts are included', async () => {
  await store.saveRecord('drafts', 'draft1', {text: 'Unfinished'});

  expect(await exportRecords('drafts')).toEqual([
    {id: 'draft1', text: 'Unfinished'},
  ]);
});

test('README.txt documents every JSON file', async () => {
  const {'README.txt': readme, ...jsonEntries} = await exportEntries();

  expect(strFromU8(readme).match(/^\w+\.json$/gm)).toEqual(
    Object.keys(jsonEntries),
  );
});

test('a video is copied intact, one chunk at a time', async () => {
  const content = randomBytes(2.5 * CHUNK_BYTES);
  queueVideo(content);
  jest.spyOn(files, 'readBytes');

  const entries = await exportEntries();

  expect(content.equals(entries[`media/${VIDEO_PATH}`])).toBe(true);
  expect(files.readBytes).toHaveBeenCalledTimes(3);
});

test('an unreachable file is counted and listed in README.txt', async () => {
  pagesBySection.media = [[{id: 'file1', storagePath: VIDEO_PATH}]];

  expect(await runExport()).toMatchObject({fileCount: 0, missingFileCount: 1});
  expect(strFromU8((await exportEntries())['README.txt'])).toContain(
    VIDEO_PATH,
  );
});

test('aborting a running export removes the partial file', async () => {
  queueVideo(randomBytes(10));

  const result = runExport(
    ({stage}) => stage === 'media' && controller.abort(),
  );

  await expect(result).rejects.toThrow('aborted');
  expect([...files.contents.keys()]).toEqual([VIDEO_URI]);
});

test('aborting a finished export removes its file', async () => {
  await runExport();

  controller.abort();

  expect(files.contents.size).toBe(0);
});
