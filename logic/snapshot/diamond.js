/** The diamond's geometry. The origin is its center, and one unit is one score point. */
import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

function getAxisPoint(axisIndex, distance) {
  const angle = (2 * Math.PI * axisIndex) / DISCIPLINES.length;
  return {x: distance * Math.sin(angle), y: -distance * Math.cos(angle)};
}

/** Returns one `{x, y}` per discipline, clockwise from the top. */
export function listScoreVertices(scores) {
  return DISCIPLINES.map((discipline, index) =>
    getAxisPoint(index, scores[discipline]),
  );
}

/** Returns the vertices of the grid ring at `score`. */
export function listRingVertices(score) {
  return DISCIPLINES.map((_, index) => getAxisPoint(index, score));
}

/** Returns `vertices` as the `points` attribute of an SVG polygon. */
export function formatPoints(vertices) {
  return vertices.map(({x, y}) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}
