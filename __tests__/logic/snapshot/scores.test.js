import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import fc from 'fast-check';

import {createSampleRecords} from '../../../dev/seed/snapshot.sample.mjs';
import {
  computeScores,
  createSnapshotResult,
  listLowestDisciplines,
} from '../../../logic/snapshot/scores';
import {STATEMENTS} from '../../../logic/snapshot/statements';

const PROPERTY_OPTIONS = {seed: 24};
const answersArbitrary = fc.array(fc.integer({min: 1, max: 5}), {
  minLength: 24,
  maxLength: 24,
});

/** Returns 24 answers that are 3, except for the disciplines in `overrides`. */
function createAnswers(overrides = {}) {
  return DISCIPLINES.flatMap(
    (discipline) => overrides[discipline] ?? [3, 3, 3, 3],
  );
}

describe('computeScores', () => {
  test.each([
    [[1, 1, 1, 1], 0],
    [[2, 1, 1, 1], 6],
    [[2, 2, 2, 1], 19],
    [[3, 3, 3, 3], 50],
    [[5, 5, 5, 5], 100],
  ])('scores %j as %i', (serving, expectedScore) => {
    expect(computeScores(createAnswers({serving})).serving).toBe(expectedScore);
  });

  test.each([
    [[2, 2, 1, 1], 13],
    [[3, 3, 2, 2], 38],
    [[4, 4, 3, 3], 63],
    [[5, 5, 4, 4], 88],
  ])('rounds the half of %j up to %i', (prayer, expectedScore) => {
    expect(computeScores(createAnswers({prayer})).prayer).toBe(expectedScore);
  });

  test('rejects 23 answers', () => {
    expect(() => computeScores(createAnswers().slice(1))).toThrow(
      'answers.length must be 24, received 23',
    );
  });

  test.each([0, 6, 2.5, '3', null])('rejects the answer %p', (answer) => {
    expect(() =>
      computeScores(createAnswers({bible: [answer, 3, 3, 3]})),
    ).toThrow('answers[4] must be an integer from 1 to 5');
  });

  test('returns integers from 0 to 100 for any answers', () => {
    const property = fc.property(answersArbitrary, (answers) => {
      const invalidScores = Object.values(computeScores(answers)).filter(
        (score) => !Number.isInteger(score) || score < 0 || score > 100,
      );
      expect(invalidScores).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a higher answer raises the score of its discipline and no other', () => {
    const property = fc.property(
      answersArbitrary,
      fc.nat(23),
      (answers, index) => {
        const {discipline} = STATEMENTS[index];
        const lowerScores = computeScores(answers.with(index, 2));
        const higherScores = computeScores(answers.with(index, 3));

        expect(higherScores[discipline]).toBeGreaterThan(
          lowerScores[discipline],
        );
        expect(higherScores).toEqual({
          ...lowerScores,
          [discipline]: expect.any(Number),
        });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('Theme assignment', () => {
  const tiedAnswers = createAnswers({
    worship: [2, 2, 2, 2],
    bible: [1, 1, 1, 5],
  });

  test('lists tied disciplines in the order of DISCIPLINES', () => {
    expect(listLowestDisciplines(computeScores(tiedAnswers))).toEqual([
      'bible',
      'worship',
    ]);
  });

  test('gives a tie to the first tied discipline', () => {
    expect(
      createSnapshotResult({answers: tiedAnswers, takenAt: 1}).themeId,
    ).toBe('bible');
  });

  test('assigns a discipline with the lowest score for any answers', () => {
    const property = fc.property(answersArbitrary, (answers) => {
      const {scores, themeId} = createSnapshotResult({answers, takenAt: 1});
      expect(scores[themeId]).toBe(Math.min(...Object.values(scores)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each(createSampleRecords({now: 0}).snapshotResults)(
  'the scores and Theme of $id follow from its answers',
  (result) => {
    expect(result).toMatchObject(createSnapshotResult(result));
  },
);
