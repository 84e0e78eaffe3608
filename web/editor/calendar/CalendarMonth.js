import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {MaxFontScaleContext} from '../../../components/text/MaxFontScaleContext';
import {buildMonthGrid, listWeekdays} from '../../../logic/calendar/monthGrid';
import {useServices} from '../../../services/ServicesContext';
import {useFormatters} from '../../../services/useFormatters';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {useIsNarrow} from '../layout/useIsNarrow';
import {CalendarDay} from './CalendarDay';
import {createEntryLookup} from './calendarEntries';

/** Renders the month as a grid or, in a narrow window, as a list. */
export function CalendarMonth({items, monthStart, today}) {
  const {locale} = useServices();
  const {formatWeekday} = useFormatters();
  const firstWeekday = locale.getFirstWeekday();
  const getEntry = createEntryLookup(items);
  const weeks = buildMonthGrid(monthStart, firstWeekday);
  const isNarrow = useIsNarrow();

  if (isNarrow) {
    return (
      <Card style={styles.list}>
        {weeks
          .flat()
          .filter(Boolean)
          .map((date) => (
            <CalendarDay
              key={date}
              date={date}
              today={today}
              entry={getEntry(date)}
              isRow
            />
          ))}
      </Card>
    );
  }
  return (
    <MaxFontScaleContext value={FIXED_SHAPE_FONT_SCALE}>
      <Card style={styles.month}>
        <View aria-hidden style={styles.week}>
          {listWeekdays(firstWeekday).map((weekday) => (
            <AppText
              key={weekday}
              variant="overline"
              align="center"
              style={styles.cell}>
              {formatWeekday(weekday, 'short')}
            </AppText>
          ))}
        </View>
        {weeks.map((dates, rowIndex) => (
          <View key={rowIndex} style={styles.week}>
            {dates.map((date, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {date && (
                  <CalendarDay
                    date={date}
                    today={today}
                    entry={getEntry(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Card>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  month: {gap: SPACING.sm},
  list: {padding: SPACING.sm},
  week: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1},
});
