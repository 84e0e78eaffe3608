/** `swatch` identifies a highlight color; `light` and `dark` lie behind text. */
export const HIGHLIGHT_PALETTE = {
  yellow: {swatch: '#F2D68F', light: '#F9EBC4', dark: '#4A3C17'},
  green: {swatch: '#B4DCC0', light: '#D5EDCF', dark: '#27451F'},
  blue: {swatch: '#B9D2EE', light: '#D9E7F8', dark: '#203C5A'},
  rose: {swatch: '#EFC1B2', light: '#F9DED5', dark: '#552E26'},
};

export function getHighlightTint(color, theme) {
  return HIGHLIGHT_PALETTE[color][theme.dark ? 'dark' : 'light'];
}
