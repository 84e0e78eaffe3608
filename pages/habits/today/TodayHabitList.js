import {useNavigation} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useTodayHabits} from '../../../data/habits';
import {useUserField} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {TodayHabitRow} from './TodayHabitRow';
import {useCheckOff} from './useCheckOff';

export function TodayHabitList() {
  const navigation = useNavigation();
  const {data: entries} = useTodayHabits();
  const hidesCompleted = useUserField('hidesCompleted');
  const stepHabit = useCheckOff({offersUndo: hidesCompleted});

  if (!entries) {
    return null;
  }
  const openEntries = entries.filter(({day}) => !day.isDone);
  const visibleEntries = hidesCompleted ? openEntries : entries;
  const habitCount = entries.length;
  const doneCount = habitCount - openEntries.length;
  const outcome = habitCount > 0 ? 'allDone' : 'nothingScheduled';

  return (
    <>
      <SectionHeader
        title={
          habitCount > 0
            ? translate('habits.today.progress', {doneCount, habitCount})
            : translate('habits.title')
        }
        actionLabel={translate('common.seeAll')}
        onAction={() => navigation.navigate('Habits')}
        testID="today.habitsHeader"
      />
      {visibleEntries.length > 0 && (
        <ListCard testID="today.habits">
          {visibleEntries.map(({habit, day}) => (
            <TodayHabitRow
              key={habit.id}
              habit={habit}
              day={day}
              onStep={stepHabit}
            />
          ))}
        </ListCard>
      )}
      {openEntries.length === 0 && (
        <ListCard testID={`today.${outcome}`}>
          <ListRow
            leading={
              <IconTile icon="white-balance-sunny" color="accent" isRound />
            }
            title={translate(`habits.today.${outcome}Title`)}
            titleVariant="subheadline"
            subtitle={translate(`habits.today.${outcome}Message`)}
          />
        </ListCard>
      )}
    </>
  );
}
