import {applyOpacity} from './colors';
import {darkTheme} from './theme';

/** The dark theme with translucent cards, for content on the landscape's night sky. */
export const nightSceneTheme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    surface: applyOpacity(darkTheme.colors.primary, 0.07),
  },
};
