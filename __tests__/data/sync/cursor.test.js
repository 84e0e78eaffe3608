import {
  advanceCursor,
  CURSOR_OVERLAP_MS,
  getStartTime,
  INITIAL_CURSOR,
} from '../../../data/sync/cursor';

const time = Date.parse('2027-01-01T00:00:00Z');
const position = {time, isComplete: true, minReadTime: time};
const settlingPosition = {...position, minReadTime: time + CURSOR_OVERLAP_MS};
const cursor = advanceCursor(INITIAL_CURSOR, position);

test('keeps the overlap while a write can still commit late', () => {
  const nextCursor = advanceCursor(cursor, {
    ...position,
    minReadTime: time + CURSOR_OVERLAP_MS - 1,
  });

  expect(getStartTime(nextCursor)).toBe(time - CURSOR_OVERLAP_MS);
});

test('drops the overlap after a snapshot that no late write can follow', () => {
  const nextCursor = advanceCursor(cursor, settlingPosition);

  expect(getStartTime(nextCursor)).toBe(time);
});

test('keeps the overlap until its last page has been read', () => {
  const nextCursor = advanceCursor(cursor, {
    ...settlingPosition,
    isComplete: false,
  });

  expect(getStartTime(nextCursor)).toBe(time - CURSOR_OVERLAP_MS);
});

test('restores the overlap when a later record arrives', () => {
  const settledCursor = advanceCursor(cursor, settlingPosition);

  const nextCursor = advanceCursor(settledCursor, {
    ...settlingPosition,
    time: time + 1,
  });

  expect(getStartTime(nextCursor)).toBe(time + 1 - CURSOR_OVERLAP_MS);
});

test('a snapshot with no record leaves a settled cursor unchanged', () => {
  const settledCursor = advanceCursor(cursor, settlingPosition);

  expect(
    advanceCursor(settledCursor, {time: 0, isComplete: true, minReadTime: 0}),
  ).toBe(settledCursor);
});

test('settles a stored cursor that has advancedAt', () => {
  const storedCursor = {
    time,
    advancedAt: 1,
    isComplete: true,
    isSettled: false,
  };

  expect(advanceCursor(storedCursor, settlingPosition)).toEqual({
    time,
    isComplete: true,
    isSettled: true,
  });
});
