import {FONT_FAMILIES} from './fonts';

/** Returns the React Navigation theme that matches a Paper `theme`. */
export function createNavigationTheme({dark, colors}) {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.accent,
    },
    fonts: {
      regular: {fontFamily: FONT_FAMILIES.sans, fontWeight: 'normal'},
      medium: {fontFamily: FONT_FAMILIES.sansMedium, fontWeight: 'normal'},
      bold: {fontFamily: FONT_FAMILIES.sansSemiBold, fontWeight: 'normal'},
      heavy: {fontFamily: FONT_FAMILIES.sansBold, fontWeight: 'normal'},
    },
  };
}
