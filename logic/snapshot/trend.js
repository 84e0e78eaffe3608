import {computeOverallScore} from './scores';

/** The series that averages the disciplines. Every other series is a discipline. */
export const OVERALL_SERIES = 'overall';

/** Returns `{id, takenAt, score}` for each of `results` in `series`, oldest first. */
export function listTrendPoints(results, series) {
  return results
    .map(({id, takenAt, scores}) => ({
      id,
      takenAt,
      score:
        series === OVERALL_SERIES
          ? computeOverallScore(scores)
          : scores[series],
    }))
    .sort((first, second) => first.takenAt - second.takenAt);
}
