import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

export const STATEMENTS_PER_DISCIPLINE = 4;
export const ANSWER_VALUES = [1, 2, 3, 4, 5];

/** The statements, in the order of a result's `answers`. */
export const STATEMENTS = DISCIPLINES.flatMap((discipline) =>
  Array.from({length: STATEMENTS_PER_DISCIPLINE}, (_, index) => ({
    discipline,
    textKey: `snapshot.statements.${discipline}.${index}`,
  })),
);

/** Returns the index of the first unanswered statement, or the last index if there is none. */
export function getResumeIndex(answers) {
  return Math.min(answers.length, STATEMENTS.length - 1);
}

/** Returns the 1-based `number` of the statement at `index`, and the `total`. */
export function getStatementPosition(index) {
  return {number: index + 1, total: STATEMENTS.length};
}
