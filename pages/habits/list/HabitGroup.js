import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../../components/lists/ListCard';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {SPACING} from '../../../styles/metrics';
import {DeletedHabitRow} from './DeletedHabitRow';
import {HabitScheduleRow} from './HabitScheduleRow';

export function HabitGroup({group, onRestore}) {
  return (
    <View style={styles.group} testID={`habits.group.${group.key}`}>
      <SectionHeader title={group.title} />
      <ListCard>
        {group.habits.map((habit) =>
          habit.deletedAt ? (
            <DeletedHabitRow
              key={habit.id}
              habit={habit}
              onRestore={onRestore}
            />
          ) : (
            <HabitScheduleRow key={habit.id} habit={habit} />
          ),
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.md},
});
