import {StyleSheet, View} from 'react-native';

import {getDayOfMonth, getWeekday} from '../../logic/calendar/dates';
import {useFormatters} from '../../services/useFormatters';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../styles/metrics';
import {AppText} from '../text/AppText';

/** Renders the weekday and day of `date` (`YYYY-MM-DD`) to the left of `children`. */
export function TimelineRow({date, children}) {
  const {formatDate, formatWeekday} = useFormatters();

  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={formatDate(date, 'full')}
        style={styles.date}>
        <AppText
          variant="overline"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {formatWeekday(getWeekday(date), 'short')}
        </AppText>
        <AppText
          variant="headline"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  date: {minWidth: 44, alignItems: 'center', paddingTop: SPACING.md},
  content: {flex: 1},
});
