import {listTrendPoints, OVERALL_SERIES} from '../../../logic/snapshot/trend';

const SCORES = {
  prayer: 50,
  bible: 50,
  journaling: 50,
  serving: 50,
  fasting: 50,
  worship: 50,
};
const RESULTS = [
  {id: 'newer', takenAt: 2, scores: {...SCORES, prayer: 100, bible: 75}},
  {id: 'older', takenAt: 1, scores: SCORES},
];

test('a discipline series lists its scores oldest first', () => {
  expect(listTrendPoints(RESULTS, 'bible')).toEqual([
    {id: 'older', takenAt: 1, score: 50},
    {id: 'newer', takenAt: 2, score: 75},
  ]);
});

test('the overall series is the mean of the scores, rounded half up', () => {
  expect(
    listTrendPoints(RESULTS, OVERALL_SERIES).map(({score}) => score),
  ).toEqual([50, 63]);
});
