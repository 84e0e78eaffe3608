import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {IconTile} from '../../../components/media/IconTile';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {summarizeSharedHabit} from '../../../logic/activity/sharedHabit';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useFormatters} from '../../../services/useFormatters';
import {SPACING} from '../../../styles/metrics';
import {CalendarCard} from '../../habits/detail/CalendarCard';
import {CalendarDay} from '../../habits/detail/CalendarDay';
import {WeekGrid} from '../../habits/detail/WeekGrid';
import {MemberName} from '../../profiles/MemberName';

export function SharedHabitWeeks({ownerId, sharedHabit}) {
  const {locale} = useServices();
  const {formatDate} = useFormatters();
  const {habit, firstDate, today} = sharedHabit;
  const firstWeekday = locale.getFirstWeekday();
  const {weeks, doneCount, dueCount} = summarizeSharedHabit(
    sharedHabit,
    firstWeekday,
  );

  return (
    <>
      <Row>
        <IconTile discipline={habit.discipline} size={52} />
        <View style={styles.titles}>
          <AppText variant="headline" role="heading">
            {habit.name}
          </AppText>
          <MemberName userId={ownerId} variant="label" color="primary" />
        </View>
      </Row>
      <CalendarCard>
        <View style={styles.summary}>
          <AppText variant="title">
            {translate('activity.habit.doneCount', {
              doneCount,
              count: dueCount,
            })}
          </AppText>
          <AppText variant="caption">
            {translate('activity.habit.range', {
              firstDate: formatDate(firstDate, 'monthDay'),
              lastDate: formatDate(today, 'monthDay'),
            })}
          </AppText>
        </View>
        <WeekGrid
          weeks={weeks}
          firstWeekday={firstWeekday}
          renderCell={(day) => (
            <CalendarDay day={day} isToday={day.date === today} />
          )}
        />
      </CalendarCard>
      <Notice message={translate('activity.habit.grace')} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
  summary: {padding: SPACING.sm, paddingBottom: SPACING.md},
});
