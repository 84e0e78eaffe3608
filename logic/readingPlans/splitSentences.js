/** The fraction by which a day may differ from the mean to end at a stronger break. */
export const LENGTH_TOLERANCE = 0.3;

/** Returns the text length before each index of `sentences`, then the total. */
function computeOffsets(sentences) {
  const offsets = [0];
  sentences.forEach(({length}, index) => offsets.push(offsets[index] + length));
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

/** Returns the end index with the strongest break within `bounds`, or else the nearest one. */
function findEndIndex({sentences, offsets, minIndex, maxIndex, bounds}) {
  let best = {rank: -Infinity};
  for (let index = minIndex; index <= maxIndex; index += 1) {
    const offset = offsets[index];
    const isWithinBounds = offset >= bounds.min && offset <= bounds.max;
    const rank = isWithinBounds ? sentences[index - 1].breakRank : -1;
    const distance = Math.abs(offset - bounds.target);
    if (rank > best.rank || (rank === best.rank && distance < best.distance)) {
      best = {index, rank, distance};
    }
    if (offset > bounds.max && offset > bounds.target) {
      break;
    }
  }
  return best.index;
}

/**
 * Splits `sentences`, each `{length, breakRank}`, into consecutive groups of
 * similar length: `maxDayCount` groups, or one per sentence if there are fewer.
 */
export function splitSentences(sentences, maxDayCount) {
  const dayCount = Math.min(maxDayCount, sentences.length);
  const offsets = computeOffsets(sentences);
  const totalLength = offsets[sentences.length];
  const groups = [];
  let startIndex = 0;
  while (groups.length < dayCount) {
    const laterDayCount = dayCount - groups.length - 1;
    const endIndex = findEndIndex({
      sentences,
      offsets,
      minIndex: laterDayCount > 0 ? startIndex + 1 : sentences.length,
      maxIndex: sentences.length - laterDayCount,
      bounds: getEndBounds({
        startOffset: offsets[startIndex],
        totalLength,
        meanLength: totalLength / dayCount,
        laterDayCount,
      }),
    });
    groups.push(sentences.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return groups;
}
