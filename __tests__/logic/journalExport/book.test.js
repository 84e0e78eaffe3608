import fc from 'fast-check';

import {createEntryRecord} from '../../../dev/seed/journalRecords.mjs';
import {buildBook} from '../../../logic/journalExport/book';
import {
  getPhotoDimension,
  layOutPhotos,
  PHOTO_GAP,
  TEXT_WIDTH,
} from '../../../logic/journalExport/pageLayout';
import {buildTestBook} from '../../support/book';

const side = fc.integer({min: 1, max: 1200});
const photoSizes = fc.array(fc.record({width: side, height: side}));

test('a book has one chapter per month, oldest first', () => {
  const {chapters} = buildTestBook(
    {date: '2027-01-02', createdAt: 2, title: 'Third'},
    {date: '2026-12-31', title: 'First'},
    {date: '2027-01-02', createdAt: 1, title: 'Second'},
  );

  expect(chapters).toMatchObject([
    {title: 'December 2026', entries: [{title: 'First'}]},
    {title: 'January 2027', entries: [{title: 'Second'}, {title: 'Third'}]},
  ]);
});

test.each([
  [{kind: 'video', durationSec: 42}, 'Video, 0:42 · plays in Streamside'],
  [{kind: 'audio', durationSec: 65}, 'Voice note, 1:05 · plays in Streamside'],
  [
    {kind: 'image', storagePath: 'ana/absent.jpg'},
    'Photo · not available when this was exported',
  ],
])('the attachment %j becomes a note', (attachment, expected) => {
  const {chapters} = buildTestBook({
    attachments: {kept: attachment, removed: null},
  });

  expect(chapters[0].entries[0].notes).toEqual([expected]);
});

test('a volume of one entry has a title page with its number', () => {
  const book = buildBook({
    entries: [createEntryRecord()],
    photosByPath: new Map(),
    volumeNumber: 2,
    formatDate: String,
  });

  expect(book).toMatchObject({subtitle: 'Volume 2', isSingleEntry: false});
});

test('layOutPhotos keeps each aspect ratio', () => {
  fc.assert(
    fc.property(photoSizes, (photos) => {
      const ratios = layOutPhotos(photos)
        .flat()
        .map(({width, height}) => width / height);

      expect(ratios).toEqual(
        photos.map(({width, height}) => expect.closeTo(width / height)),
      );
    }),
    {seed: 1},
  );
});

test('no photo row exceeds TEXT_WIDTH', () => {
  fc.assert(
    fc.property(photoSizes, (photos) => {
      for (const row of layOutPhotos(photos)) {
        const rowWidth = row.reduce(
          (sum, {width}) => sum + PHOTO_GAP + width,
          -PHOTO_GAP,
        );

        expect(Math.round(rowWidth)).toBeLessThanOrEqual(TEXT_WIDTH);
      }
    }),
    {seed: 1},
  );
});

test('getPhotoDimension bounds the total pixel count', () => {
  expect([1, 30, 120].map(getPhotoDimension)).toEqual([1200, 1200, 600]);
});
