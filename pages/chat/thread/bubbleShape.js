const CORNER_RADIUS = 18;
const TAIL_RADIUS = 6;

/** Returns the corners of a bubble, with the sharper one on its author's side. */
export function getBubbleShape(isOwn) {
  return {
    borderRadius: CORNER_RADIUS,
    [isOwn ? 'borderBottomRightRadius' : 'borderBottomLeftRadius']: TAIL_RADIUS,
  };
}
