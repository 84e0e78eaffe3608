import {listScoreVertices} from '../../../logic/snapshot/diamond';

const SCORES = {
  prayer: 100,
  bible: 100,
  journaling: 0,
  serving: 50,
  fasting: 50,
  worship: 100,
};

test.each([
  ['prayer above the center', 0, 0, -100],
  ['bible at the upper right', 1, 86.6, -50],
  ['a score of 0 at the center', 2, 0, 0],
  ['serving below the center', 3, 0, 50],
  ['worship at the upper left', 5, -86.6, -50],
])('listScoreVertices positions %s', (_, index, expectedX, expectedY) => {
  expect(listScoreVertices(SCORES)[index]).toEqual({
    x: expect.closeTo(expectedX),
    y: expect.closeTo(expectedY),
  });
});
