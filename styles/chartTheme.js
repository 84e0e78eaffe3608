import {FONT_FAMILIES} from './fonts';

/** Returns the react-native-chart-kit theme that matches a Paper `theme`, for a chart on a card. */
export function createChartTheme({colors}) {
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.outlineVariant,
    axis: colors.outlineVariant,
    text: colors.onSurface,
    mutedText: colors.onSurfaceVariant,
    series: [colors.primary],
    typography: {fontFamily: FONT_FAMILIES.sans, axisLabelSize: 12},
  };
}
