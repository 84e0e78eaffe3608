import {
  advanceCursor,
  CURSOR_OVERLAP_MS,
  getStartTime,
  INITIAL_CURSOR,
} from '../../../data/sync/cursor';

const now = Date.parse('2027-01-22T13:00:00Z');
const position = {time: Date.parse('2027-01-01T00:00:00Z'), isComplete: true};
const cursor = advanceCursor(INITIAL_CURSOR, position, now);

test('keeps the overlap while a write can still commit late', () => {
  const nextCursor = advanceCursor(
    cursor,
    position,
    now + CURSOR_OVERLAP_MS - 1,
  );

  expect(getStartTime(nextCursor)).toBe(position.time - CURSOR_OVERLAP_MS);
});

test('drops the overlap after a snapshot that no late write can follow', () => {
  const nextCursor = advanceCursor(cursor, position, now + CURSOR_OVERLAP_MS);

  expect(getStartTime(nextCursor)).toBe(position.time);
});

test('keeps the overlap until its last page has been read', () => {
  const nextCursor = advanceCursor(
    cursor,
    {...position, isComplete: false},
    now + CURSOR_OVERLAP_MS,
  );

  expect(getStartTime(nextCursor)).toBe(position.time - CURSOR_OVERLAP_MS);
});

test('restores the overlap when a later record arrives', () => {
  const settledCursor = advanceCursor(
    cursor,
    position,
    now + CURSOR_OVERLAP_MS,
  );

  const nextCursor = advanceCursor(
    settledCursor,
    {...position, time: now},
    now + CURSOR_OVERLAP_MS,
  );

  expect(getStartTime(nextCursor)).toBe(now - CURSOR_OVERLAP_MS);
});

test.each([
  ['drops the overlap of a snapshot read after it', 0, position.time],
  [
    'keeps the overlap of a snapshot that may have been read inside it',
    -1,
    position.time - CURSOR_OVERLAP_MS,
  ],
])('%s', (_description, offsetMs, expectedTime) => {
  const minReadTime = position.time + CURSOR_OVERLAP_MS + offsetMs;

  const nextCursor = advanceCursor(
    INITIAL_CURSOR,
    {...position, minReadTime},
    now,
  );

  expect(getStartTime(nextCursor)).toBe(expectedTime);
});
