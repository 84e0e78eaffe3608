import {openTransferQueue} from '../../../data/media/transferQueue';
import {createFakeNetwork} from '../../../dev/fakes/network';
import {createFakeStorage} from '../../../dev/fakes/storage';

const PHOTO = {action: 'upload', storagePath: 'ana/photo.jpg', bytes: 10};
const VIDEO = {action: 'upload', storagePath: 'ana/video.mp4', bytes: 900};
const PHOTO_REMOVAL = {...PHOTO, action: 'remove', bytes: 0};

let device;
let queue;

beforeEach(async () => {
  jest.useFakeTimers();
  device = {
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    runTask: jest.fn(),
  };
  queue = await openTransferQueue(device);
});
afterEach(() => queue.close());

async function addTasks(...tasks) {
  for (const task of tasks) {
    await queue.addTask(task);
  }
  await jest.advanceTimersByTimeAsync(0);
}

async function setIsOnline(isOnline) {
  device.network.setIsOnline(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}

function listStatuses() {
  return queue.listUploads().map(({status}) => status);
}

function listAttempts() {
  return device.runTask.mock.calls.map(([task]) => task);
}

test('an upload waits while offline', async () => {
  await setIsOnline(false);

  await addTasks(PHOTO);

  expect(listAttempts()).toEqual([]);
  expect(listStatuses()).toEqual(['waiting']);
});

test('reconnecting runs the smallest task first', async () => {
  await setIsOnline(false);
  await addTasks(VIDEO, PHOTO);

  await setIsOnline(true);

  expect(listAttempts()).toEqual([PHOTO, VIDEO]);
});

test('only unfinished tasks survive a restart', async () => {
  await addTasks(VIDEO);
  await setIsOnline(false);
  await addTasks(PHOTO);
  queue.close();

  queue = await openTransferQueue(device);

  expect(queue.listUploads()).toMatchObject([{storagePath: PHOTO.storagePath}]);
});

test('a running upload reports its progress', async () => {
  device.runTask.mockImplementation(
    (_task, onProgress) => new Promise(() => onProgress(0.4)),
  );

  await addTasks(PHOTO);

  expect(queue.listUploads()).toMatchObject([
    {status: 'uploading', progress: 0.4},
  ]);
});

test('a failed task is retried with backoff', async () => {
  device.runTask.mockRejectedValue(new Error('HTTP 503'));
  await addTasks(PHOTO);

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 3999);

  expect(listAttempts()).toHaveLength(3);
});

test('a failed task blocks no other', async () => {
  device.runTask.mockRejectedValueOnce(new Error('HTTP 503'));

  await addTasks(PHOTO, VIDEO);

  expect(queue.listUploads()).toMatchObject([
    {storagePath: PHOTO.storagePath, status: 'waiting'},
  ]);
});

test('an unconfigured bucket costs one request for the whole queue', async () => {
  device.runTask.mockRejectedValue({details: {reason: 'media-unconfigured'}});
  await setIsOnline(false);
  await addTasks(PHOTO, VIDEO);

  await setIsOnline(true);
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(listAttempts()).toHaveLength(1);
  expect(listStatuses()).toEqual(['media-unconfigured', 'media-unconfigured']);
});

test('a removal retries an upload that exceeded the quota', async () => {
  device.runTask.mockRejectedValueOnce({details: {reason: 'quota-exceeded'}});
  await addTasks(VIDEO);

  await addTasks(PHOTO_REMOVAL);

  expect(listAttempts()).toEqual([VIDEO, PHOTO_REMOVAL, VIDEO]);
});

test('a removal during the upload runs after it', async () => {
  device.runTask.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 500)),
  );
  await addTasks(PHOTO, PHOTO_REMOVAL);

  await jest.advanceTimersByTimeAsync(500);

  expect(listAttempts()).toEqual([PHOTO, PHOTO_REMOVAL]);
});
