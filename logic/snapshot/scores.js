import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

import {
  ANSWER_VALUES,
  STATEMENTS,
  STATEMENTS_PER_DISCIPLINE,
} from './statements';

export const MAX_SCORE = 100;

const MIN_ANSWER_SUM = STATEMENTS_PER_DISCIPLINE * Math.min(...ANSWER_VALUES);
const MAX_ANSWER_SUM = STATEMENTS_PER_DISCIPLINE * Math.max(...ANSWER_VALUES);

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function validateAnswers(answers) {
  if (answers.length !== STATEMENTS.length) {
    throw new RangeError(
      `answers.length must be ${STATEMENTS.length}, received ${answers.length}`,
    );
  }
  const invalidIndex = answers.findIndex(
    (answer) => !ANSWER_VALUES.includes(answer),
  );
  if (invalidIndex !== -1) {
    throw new RangeError(
      `answers[${invalidIndex}] must be an integer from 1 to 5, received ${answers[invalidIndex]}`,
    );
  }
}

function computeDisciplineScore(answers, discipline) {
  const answerSum = sumValues(
    answers.filter((_, index) => STATEMENTS[index].discipline === discipline),
  );
  return Math.round(
    ((answerSum - MIN_ANSWER_SUM) / (MAX_ANSWER_SUM - MIN_ANSWER_SUM)) *
      MAX_SCORE,
  );
}

/** Returns each discipline's 0-100 score, rounded half up, from the 24 `answers`. */
export function computeScores(answers) {
  validateAnswers(answers);
  return Object.fromEntries(
    DISCIPLINES.map((discipline) => [
      discipline,
      computeDisciplineScore(answers, discipline),
    ]),
  );
}

/** Returns the mean of the six `scores`, rounded half up. */
export function computeOverallScore(scores) {
  return Math.round(sumValues(Object.values(scores)) / DISCIPLINES.length);
}

/** Returns the disciplines that share the lowest score, in tie-breaking order. */
export function listLowestDisciplines(scores) {
  const lowestScore = Math.min(...Object.values(scores));
  return DISCIPLINES.filter((discipline) => scores[discipline] === lowestScore);
}

/** Returns the fields of a result. A Theme's ID is its discipline. */
export function createSnapshotResult({answers, takenAt}) {
  const scores = computeScores(answers);
  return {answers, scores, themeId: listLowestDisciplines(scores)[0], takenAt};
}
