import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {buildMonthGrid, listWeekdays} from '../../../logic/calendar/monthGrid';
import {useServices} from '../../../services/ServicesContext';
import {useFormatters} from '../../../services/useFormatters';
import {SPACING} from '../../../styles/metrics';
import {CalendarDay} from './CalendarDay';
import {createEntryLookup} from './calendarEntries';

export function CalendarMonth({items, monthStart, today}) {
  const {locale} = useServices();
  const {formatWeekday} = useFormatters();
  const firstWeekday = locale.getFirstWeekday();
  const getEntry = createEntryLookup(items);

  return (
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
      {buildMonthGrid(monthStart, firstWeekday).map((dates, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {dates.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {date && (
                <CalendarDay date={date} today={today} entry={getEntry(date)} />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  month: {gap: SPACING.sm},
  week: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1},
});
