import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {AppText} from '../../../components/text/AppText';
import {getDayOfMonth} from '../../../logic/calendar/dates';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  TOUCH_TARGET,
} from '../../../styles/metrics';

function getAppearance({day, isToday, isGrace}) {
  if (day.isDone) {
    return {background: 'primary', border: 'primary', content: 'onPrimary'};
  }
  if (isGrace) {
    return {background: 'accentContainer', border: 'accent', content: 'accent'};
  }
  if (day.count > 0) {
    return {
      border: isToday ? 'primary' : 'outline',
      content: 'onPrimaryContainer',
    };
  }
  if (isToday) {
    return {border: 'primary', content: 'primary'};
  }
  return {content: 'onSurfaceVariant', variant: 'note'};
}

/** Renders a date: filled when done, dashed on a grace day, and partly filled below its target. */
export function CalendarDay({day, isToday, isGrace, onPress}) {
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const {date, count, target, isDone, status} = day;
  const {
    background = 'transparent',
    border = 'transparent',
    content,
    variant = 'label',
  } = getAppearance({day, isToday, isGrace});
  const isPartial = count > 0 && !isDone;
  const openState = isGrace ? 'grace' : status;
  const labelParts = [
    formatDate(date, 'full'),
    translate(`habits.calendar.states.${isDone ? 'done' : openState}`),
    isPartial && translate('habits.countOfTarget', {count, target}),
  ];

  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      role={onPress ? 'button' : 'img'}
      isDisabled={!onPress || status === 'future'}
      onPress={() => onPress(day)}
      style={styles.touchTarget}
      testID={`habitDetail.day.${date}`}>
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isGrace && styles.grace,
          {backgroundColor: colors[background], borderColor: colors[border]},
        ]}>
        {isPartial && !isGrace && (
          <View
            style={[
              styles.partialFill,
              {
                height: `${(100 * count) / target}%`,
                backgroundColor: colors.primaryContainer,
              },
            ]}
          />
        )}
        <AppText
          variant={variant}
          color={content}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // A future date is disabled but keeps its text contrast.
  touchTarget: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 1,
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
  today: {borderWidth: 2},
  grace: {borderStyle: 'dashed'},
  partialFill: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
