import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Card} from '../../../components/layout/Card';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {applyOpacity} from '../../../styles/colors';
import {
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../../styles/metrics';

/** Renders one `value` of the 1-5 scale as a radio button. */
export function AnswerOption({value, isSelected, isCompact, onPress}) {
  const {colors} = useTheme();
  const label = translate(`snapshot.answers.${value}`);
  const contentColor = isSelected ? 'onPrimary' : 'onSurface';

  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isCompact && styles.compact,
        isSelected && {backgroundColor: colors.primary},
      ]}
      testID={`snapshot.answer.${value}`}>
      <View
        style={[
          styles.badge,
          {backgroundColor: applyOpacity(colors[contentColor], 0.12)},
        ]}>
        <AppText
          variant="label"
          color={contentColor}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {value}
        </AppText>
      </View>
      <AppText variant="title" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <AppIcon name="check" color={contentColor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  compact: {minHeight: TOUCH_TARGET},
  badge: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {flex: 1},
});
