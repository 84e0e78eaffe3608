import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {
  BAR_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';
import {extendTestID} from '../extendTestID';
import {AppText} from '../text/AppText';
import {FieldShell} from './FieldShell';

/** Renders a single choice among two to four short options on one track. */
export function SegmentedControl({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
  ...shellProps
}) {
  const {colors} = useTheme();

  return (
    <FieldShell {...shellProps}>
      <View
        role="radiogroup"
        aria-label={ariaLabel ?? shellProps.label}
        style={[styles.track, {backgroundColor: colors.primaryContainer}]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <AppPressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={styles.touchTarget}
              testID={extendTestID(shellProps.testID, option.value)}>
              <View
                style={[
                  styles.segment,
                  isSelected && {backgroundColor: colors.surface},
                ]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'primary' : 'onPrimaryContainer'}
                  align="center"
                  maxFontSizeMultiplier={BAR_FONT_SCALE}>
                  {option.label}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card},
  touchTarget: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
});
