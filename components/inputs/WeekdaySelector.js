import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {listWeekdays} from '../../logic/calendar/monthGrid';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';
import {
  FIXED_SHAPE_FONT_SCALE,
  MIN_WEEK_WIDTH,
  RADIUS,
  TOUCH_TARGET,
} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';
import {extendTestID} from '../extendTestID';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {FieldShell} from './FieldShell';

function toggleWeekday(weekdays, toggledWeekday) {
  return weekdays.includes(toggledWeekday)
    ? weekdays.filter((weekday) => weekday !== toggledWeekday)
    : [...weekdays, toggledWeekday].sort((first, second) => first - second);
}

/** Renders a multiple choice of weekdays (0 is Sunday) in the locale's order. */
export function WeekdaySelector({value, onChange, ...shellProps}) {
  const {colors} = useTheme();
  const {locale} = useServices();
  const {formatWeekday} = useFormatters();
  const selectedStyle = {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  };
  const unselectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  };

  return (
    <FieldShell {...shellProps}>
      <Row
        gap={0}
        role="group"
        aria-label={shellProps.label}
        style={styles.week}>
        {listWeekdays(locale.getFirstWeekday()).map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <AppPressable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'long')}
              onPress={() => onChange(toggleWeekday(value, weekday))}
              style={styles.touchTarget}
              testID={extendTestID(shellProps.testID, weekday)}>
              <View
                style={[
                  styles.dot,
                  isSelected ? selectedStyle : unselectedStyle,
                ]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                  {formatWeekday(weekday, 'narrow')}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </Row>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  week: {width: '100%', minWidth: MIN_WEEK_WIDTH, alignSelf: 'center'},
  touchTarget: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
