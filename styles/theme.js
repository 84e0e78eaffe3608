// Paper's Babel plugin does not map MD3DarkTheme or MD3LightTheme, so importing
// either would bundle every component.
import {DefaultTheme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS, applyOpacity} from './colors';
import {FONT_FAMILIES} from './fonts';

// Each weight is its own family, so a numeric fontWeight would synthesize bold.
function createPaperFonts(defaultFonts) {
  return Object.fromEntries(
    Object.entries(defaultFonts).map(([variant, font]) => [
      variant,
      {
        ...font,
        fontFamily:
          font.fontWeight === '500'
            ? FONT_FAMILIES.sansSemiBold
            : FONT_FAMILIES.sans,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    ]),
  );
}

function createTheme({colors, isDark}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: createPaperFonts(DefaultTheme.fonts),
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.accent,
      onTertiary: colors.accentContainer,
      tertiaryContainer: colors.accentContainer,
      onTertiaryContainer: colors.accent,
      surfaceDisabled: applyOpacity(colors.onSurface, 0.12),
      onSurfaceDisabled: applyOpacity(colors.onSurface, 0.38),
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surfaceVariant,
        level4: colors.surfaceVariant,
        level5: colors.surfaceVariant,
      },
    },
    shadows: {
      card: {boxShadow: `0px 4px 14px ${applyOpacity(colors.shadow, 0.07)}`},
      floating: {boxShadow: `0px 6px 16px ${applyOpacity(colors.shadow, 0.3)}`},
    },
  };
}

export const lightTheme = createTheme({colors: LIGHT_COLORS, isDark: false});
export const darkTheme = createTheme({colors: DARK_COLORS, isDark: true});
