import {formatDuration} from '../../../logic/media/duration';
import {fitSize} from '../../../logic/media/imageSize';
import {summarizeUploads} from '../../../logic/media/uploadStatus';
import {
  convertDecibelsToLevel,
  normalizeLevels,
  resampleLevels,
} from '../../../logic/media/waveform';

test.each([
  [
    {width: 3000, height: 4000},
    {width: 750, height: 1000},
  ],
  [
    {width: 300, height: 200},
    {width: 300, height: 200},
  ],
  [
    {width: 9000, height: 2},
    {width: 1000, height: 1},
  ],
])('fitSize(%j, 1000) is %j', (size, expectedSize) => {
  expect(fitSize(size, 1000)).toEqual(expectedSize);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [300, '5:00'],
])('formatDuration(%d) is %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [-Infinity, 0],
  [-25, 50],
  [3, 100],
])('%d dBFS is level %d', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test.each([
  [
    [10, 30, 50, 70],
    [20, 60],
  ],
  [[40], [40, 40]],
  [[], [0, 0]],
])('resampleLevels(%j, 2) is %j', (levels, expectedLevels) => {
  expect(resampleLevels(levels, 2)).toEqual(expectedLevels);
});

test.each([
  [
    [10, 20],
    [50, 100],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])('normalizeLevels(%j) is %j', (levels, expectedLevels) => {
  expect(normalizeLevels(levels)).toEqual(expectedLevels);
});

describe('summarizeUploads', () => {
  const uploads = [
    {status: 'uploading', bytes: 900, progress: 0.5},
    {status: 'waiting', bytes: 100, progress: 0},
  ];

  test('weights progress by size', () => {
    expect(summarizeUploads(uploads).percentage).toBe(45);
  });

  test('reports a failure before progress', () => {
    expect(summarizeUploads(uploads).status).toBe('waiting');
  });
});
