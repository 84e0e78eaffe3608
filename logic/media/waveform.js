const SILENCE_DECIBELS = -50;

export const MAX_LEVEL = 100;

/** Returns the level, an integer from 0 to `MAX_LEVEL`, of a power in dBFS. */
export function convertDecibelsToLevel(decibels) {
  const fraction = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(Math.min(Math.max(fraction, 0), 1) * MAX_LEVEL);
}

/** Returns `barCount` levels, each the mean of its share of `levels`. */
export function resampleLevels(levels, barCount) {
  const step = levels.length / barCount;
  return Array.from({length: barCount}, (_, index) => {
    const share = levels.slice(
      Math.floor(index * step),
      Math.ceil((index + 1) * step),
    );
    const total = share.reduce((sum, level) => sum + level, 0);
    return Math.round(total / Math.max(share.length, 1));
  });
}

/** Scales `levels` so that the highest is `MAX_LEVEL`, which gives a quiet voice a visible shape. */
export function normalizeLevels(levels) {
  const peak = Math.max(...levels, 1);
  return levels.map((level) => (level / peak) * MAX_LEVEL);
}
