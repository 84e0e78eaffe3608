import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {getMonthStart} from '../../../logic/calendar/dates';
import {buildMonthGrid} from '../../../logic/calendar/monthGrid';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useFormatters} from '../../../services/useFormatters';
import {SPACING} from '../../../styles/metrics';
import {CalendarCard} from './CalendarCard';
import {CalendarDay} from './CalendarDay';
import {WeekGrid} from './WeekGrid';

/** Renders one month at a time, up to the current one. `getDay(date)` returns a habit day. */
export function HabitCalendar({today, graceDates = [], getDay, onDayPress}) {
  const {locale} = useServices();
  const {formatDate} = useFormatters();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const firstWeekday = locale.getFirstWeekday();

  return (
    <CalendarCard testID="habitDetail.calendar">
      <Row gap={0}>
        <AppText
          variant="title"
          role="heading"
          aria-level={2}
          aria-live="polite"
          style={styles.month}>
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={translate('habits.calendar.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={translate('habits.calendar.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <WeekGrid
        weeks={buildMonthGrid(monthStart, firstWeekday)}
        firstWeekday={firstWeekday}
        renderCell={(date) => (
          <CalendarDay
            day={getDay(date)}
            isToday={date === today}
            isGrace={graceDates.includes(date)}
            onPress={onDayPress}
          />
        )}
      />
      <AppText variant="caption" align="center" style={styles.hint}>
        {translate('habits.calendar.hint')}
      </AppText>
    </CalendarCard>
  );
}

const styles = StyleSheet.create({
  month: {flex: 1, paddingLeft: SPACING.sm},
  hint: {padding: SPACING.sm},
});
