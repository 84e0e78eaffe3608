import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE, RADIUS, SPACING} from '../../styles/metrics';

const FULL_LABEL_MIN_WIDTH = 360;

/** It shares the header with the title, so unlike a `Chip` it limits its font scale. */
export function AllowanceCounter({status: {remainingCount, limit}}) {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const length = width / fontScale < FULL_LABEL_MIN_WIDTH ? 'short' : 'full';

  return (
    <AppText
      variant="captionStrong"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      style={[styles.counter, {backgroundColor: colors.surface}]}
      testID="assistant.allowance">
      {translate(`assistant.allowance.${length}`, {remainingCount, limit})}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
