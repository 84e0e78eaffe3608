import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';

import {SPACING} from '../../styles/metrics';
import {TYPOGRAPHY} from '../../styles/typography';

/** Returns the `style` and `htmlStyle` of an entry's text. */
export function useRichTextStyles() {
  const {colors} = useTheme();
  return useMemo(
    () => ({
      style: {
        ...TYPOGRAPHY.writing,
        fontSize: 17,
        lineHeight: 28,
        color: colors.onSurface,
      },
      htmlStyle: {
        h2: {fontSize: 20, bold: true},
        blockquote: {
          borderColor: colors.primary,
          borderWidth: 3,
          gapWidth: SPACING.md,
          color: colors.onPrimaryContainer,
        },
        ul: {
          bulletColor: colors.primary,
          bulletSize: 6,
          marginLeft: SPACING.sm,
          gapWidth: SPACING.md,
        },
        ol: {
          markerColor: colors.primary,
          marginLeft: SPACING.xs,
          gapWidth: SPACING.sm,
        },
      },
    }),
    [colors],
  );
}
