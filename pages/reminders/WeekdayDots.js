import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../components/layout/Row';
import {AppText} from '../../components/text/AppText';
import {listWeekdays} from '../../logic/calendar/monthGrid';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';
import {FIXED_SHAPE_FONT_SCALE, RADIUS, SPACING} from '../../styles/metrics';

/** Shows the week with `days` filled in. */
export function WeekdayDots({days}) {
  const {colors} = useTheme();
  const {locale} = useServices();
  const {formatWeekday} = useFormatters();

  return (
    <Row
      accessible
      role="img"
      aria-label={days.map((weekday) => formatWeekday(weekday)).join(', ')}
      gap={2}
      style={styles.week}>
      {listWeekdays(locale.getFirstWeekday()).map((weekday) => (
        <View
          key={weekday}
          style={[
            styles.dot,
            days.includes(weekday) && {backgroundColor: colors.primary},
          ]}>
          <AppText
            variant="badge"
            color={days.includes(weekday) ? 'onPrimary' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: {marginTop: SPACING.xs},
  dot: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
