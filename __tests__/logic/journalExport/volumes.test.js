import {createEntryRecord} from '../../../dev/seed/journalRecords.mjs';
import {
  addEntry,
  canAddEntry,
  createVolume,
  VOLUME_LIMITS,
} from '../../../logic/journalExport/volumes';

function createContent({textLength = 1, photoCount = 0, photoLength = 1}) {
  const photo = {base64: 'a'.repeat(photoLength)};
  return {
    entry: createEntryRecord({text: 'a'.repeat(textLength)}),
    photosByPath: new Map(
      Array.from({length: photoCount}, (_, index) => [`${index}.jpg`, photo]),
    ),
  };
}

test.each([
  [{textLength: VOLUME_LIMITS.textLength / 3}, true],
  [{textLength: VOLUME_LIMITS.textLength / 2}, false],
  [{photoCount: VOLUME_LIMITS.photoCount / 2}, true],
  [{photoCount: VOLUME_LIMITS.photoCount / 2 + 1}, false],
  [{photoCount: 1, photoLength: VOLUME_LIMITS.photoLength / 2}, true],
  [{photoCount: 1, photoLength: VOLUME_LIMITS.photoLength / 2 + 1}, false],
])('a volume holds two entries of %j: %s', (size, isExpected) => {
  const volume = createVolume();

  addEntry(volume, createContent(size));

  expect(canAddEntry(volume, createContent(size))).toBe(isExpected);
});

test('an empty volume takes an entry that exceeds its limits', () => {
  const content = createContent({photoCount: VOLUME_LIMITS.photoCount + 1});

  expect(canAddEntry(createVolume(), content)).toBe(true);
});
