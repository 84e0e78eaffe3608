/** The outer ring's bounding box plus a margin for the vertex markers, in score points. */
export const DIAMOND_WIDTH = 186;
export const DIAMOND_HEIGHT = 212;

export const DIAMOND_SVG_PROPS = {
  width: '100%',
  height: '100%',
  viewBox: `${-DIAMOND_WIDTH / 2} ${-DIAMOND_HEIGHT / 2} ${DIAMOND_WIDTH} ${DIAMOND_HEIGHT}`,
};

/** Returns the SVG stroke props of a result's outline, for the diamond and its legend. */
export function getOutlineProps(colors, {isPrevious = false} = {}) {
  return isPrevious
    ? {stroke: colors.onSurface, strokeWidth: 1.25, strokeDasharray: [4, 3]}
    : {stroke: colors.primary, strokeWidth: 2, strokeLinejoin: 'round'};
}
