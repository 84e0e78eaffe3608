/**
 * A range is `{bookId, start, end}`, with `end` excluded. A position is
 * `chapter * 1000 + verse`. A range that finishes a chapter ends at verse 1 of
 * the next, so it holds the whole chapter under any versification.
 */
const CHAPTER_STRIDE = 1000;

export function encodePosition(chapter, verse) {
  return chapter * CHAPTER_STRIDE + verse;
}

export function decodePosition(position) {
  return {
    chapter: Math.floor(position / CHAPTER_STRIDE),
    verse: position % CHAPTER_STRIDE,
  };
}

/** Returns a reading, such as `Gen:1001-4001,Matt:1001-2001`: the stored form of `ranges`. */
export function encodeReading(ranges) {
  return ranges
    .map(({bookId, start, end}) => `${bookId}:${start}-${end}`)
    .join(',');
}

export function decodeReading(reading) {
  return reading.split(',').map((range) => {
    const [bookId, start, end] = range.split(/[:-]/);
    return {bookId, start: Number(start), end: Number(end)};
  });
}

export function areOverlapping(range, otherRange) {
  return (
    range.bookId === otherRange.bookId &&
    range.start < otherRange.end &&
    otherRange.start < range.end
  );
}

/** Joins each range to the previous one where it starts at that range's end. */
export function joinRanges(ranges) {
  const joinedRanges = [];
  let previous;
  ranges.forEach(({bookId, start, end}) => {
    if (previous?.bookId === bookId && previous.end === start) {
      previous.end = end;
    } else {
      previous = {bookId, start, end};
      joinedRanges.push(previous);
    }
  });
  return joinedRanges;
}

function subtractRange(range, removedRange) {
  if (!areOverlapping(range, removedRange)) {
    return [range];
  }
  return [
    {...range, end: removedRange.start},
    {...range, start: removedRange.end},
  ].filter(({start, end}) => start < end);
}

export function subtractRanges(ranges, removedRanges) {
  return removedRanges.reduce(
    (remainingRanges, removedRange) =>
      remainingRanges.flatMap((range) => subtractRange(range, removedRange)),
    ranges,
  );
}
