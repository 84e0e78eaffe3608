import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {useRecentHabitDays} from '../../../data/habitLogs';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';

const DAY_COUNT = 7;
const DOT_SIZE = 10;

function getDotStyle({day, colors, discipline}) {
  if (day.isDone) {
    return {backgroundColor: colors[discipline]};
  }
  return ['open', 'missed'].includes(day.status)
    ? [styles.due, {borderColor: colors.outline}]
    : [styles.notDue, {backgroundColor: colors.outline}];
}

/** Renders the last week of `habit` as dots: filled when done, a ring when due, and small otherwise. */
export function RecentDays({habit}) {
  const {colors} = useTheme();
  const {data: days = []} = useRecentHabitDays(habit, DAY_COUNT);

  return (
    <Row
      role="img"
      aria-label={translate('habits.list.recentDays', {
        doneCount: days.filter(({isDone}) => isDone).length,
        dayCount: DAY_COUNT,
      })}
      gap={SPACING.xs}
      style={styles.days}>
      {days.map((day) => (
        <View
          key={day.date}
          style={[
            styles.dot,
            getDotStyle({day, colors, discipline: habit.discipline}),
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  days: {height: DOT_SIZE, marginTop: SPACING.xs, marginBottom: 2},
  dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill},
  due: {borderWidth: 1},
  notDue: {transform: [{scale: 0.3}]},
});
