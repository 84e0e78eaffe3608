import {listChapterSentences} from './sentences';

/** The fraction by which a day may differ from the mean to end at a stronger break. */
export const LENGTH_TOLERANCE = 0.3;

/** With fewer passages a day than this, most days end inside a chapter. */
const MIN_DAILY_PASSAGE_COUNT = 2;

const OUT_OF_BOUNDS_RANK = -1;

/** Returns the offset at which each of `passages` starts, then the one at which the last ends. */
function computeOffsets(passages, startOffset) {
  const offsets = [startOffset];
  for (let index = 0; index < passages.length; index += 1) {
    offsets.push(offsets[index] + passages[index].length);
  }
  return offsets;
}

/** Returns the offsets at which a day ideally ends, and between which it may end. */
function getEndBounds({startOffset, totalLength, meanLength, laterDayCount}) {
  const tolerance = meanLength * LENGTH_TOLERANCE;
  const meanEnd = startOffset + meanLength;
  const evenEnd = totalLength - laterDayCount * meanLength;
  // Shrinks to `tolerance`, which keeps the last day within it too.
  const maxDrift = (tolerance * (laterDayCount + 1)) / 2;
  return {
    target: startOffset + (totalLength - startOffset) / (laterDayCount + 1),
    min: Math.max(meanEnd - tolerance, evenEnd - maxDrift),
    max: Math.min(meanEnd + tolerance, evenEnd + maxDrift),
  };
}

/** Returns the `{index, isWithinBounds}` of the end with the strongest break within `bounds`, or else the nearest one. */
function findEnd({passages, offsets, minIndex, maxIndex, bounds}) {
  const {min, max, target} = bounds;
  let bestIndex;
  let bestRank = -Infinity;
  for (let index = minIndex; index <= maxIndex; index += 1) {
    const offset = offsets[index];
    const isWithinBounds = offset >= min && offset <= max;
    const rank = isWithinBounds
      ? passages[index - 1].breakRank
      : OUT_OF_BOUNDS_RANK;
    // Offsets increase, so this one is nearer if `target` is past the midpoint of the two.
    if (
      rank > bestRank ||
      (rank === bestRank && (offsets[bestIndex] + offset) / 2 < target)
    ) {
      bestIndex = index;
      bestRank = rank;
    }
    if (offset > max && offset > target) {
      break;
    }
  }
  return {index: bestIndex, isWithinBounds: bestRank !== OUT_OF_BOUNDS_RANK};
}

function listPassageSentences(passage) {
  return passage.chapter ? listChapterSentences(passage) : [passage];
}

/**
 * Splits `track` into consecutive groups of similar length: `maxDayCount` groups,
 * or one per sentence if there are fewer. Its passages, each `{length, breakRank}`,
 * are sentences or whole chapters. Listing every sentence of the Bible is slow, so
 * a chapter is divided only when a day has to end inside it.
 */
export function splitSentences(track, maxDayCount) {
  const passages =
    track.length < MIN_DAILY_PASSAGE_COUNT * maxDayCount
      ? track.flatMap(listPassageSentences)
      : [...track];
  const dayCount = Math.min(maxDayCount, passages.length);
  const offsets = computeOffsets(passages, 0);
  const totalLength = offsets[passages.length];
  const meanLength = totalLength / dayCount;
  const groups = [];
  let startIndex = 0;
  while (groups.length < dayCount) {
    const laterDayCount = dayCount - groups.length - 1;
    const bounds = getEndBounds({
      startOffset: offsets[startIndex],
      totalLength,
      meanLength,
      laterDayCount,
    });
    const end = findEnd({
      passages,
      offsets,
      minIndex: laterDayCount > 0 ? startIndex + 1 : passages.length,
      maxIndex: passages.length - laterDayCount,
      bounds,
    });
    // With no end within the bounds, one of the two passages at `end` spans them.
    const spanningIndex =
      offsets[end.index] < bounds.min ? end.index : end.index - 1;
    if (!end.isWithinBounds && passages[spanningIndex]?.chapter) {
      const sentences = listChapterSentences(passages[spanningIndex]);
      passages.splice(spanningIndex, 1, ...sentences);
      offsets.splice(
        spanningIndex,
        2,
        ...computeOffsets(sentences, offsets[spanningIndex]),
      );
    } else {
      groups.push(passages.slice(startIndex, end.index));
      startIndex = end.index;
    }
  }
  return groups;
}
