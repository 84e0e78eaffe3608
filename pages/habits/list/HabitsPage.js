import {IconButton} from '../../../components/buttons/IconButton';
import {Page} from '../../../components/layout/Page';
import {ListGap} from '../../../components/lists/ListGap';
import {VirtualList} from '../../../components/lists/VirtualList';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  useHabits,
  useRecentlyDeletedHabits,
  useRestoreHabit,
} from '../../../data/habits';
import {listHabitGroups} from '../../../logic/habits/habitGroups';
import {translate} from '../../../logic/localization/translate';
import {NoHabitsState} from '../NoHabitsState';
import {HabitGroup} from './HabitGroup';

export function HabitsPage({navigation}) {
  const {data: habits} = useHabits();
  const {data: deletedHabits = []} = useRecentlyDeletedHabits();
  const {mutate: restoreHabit} = useRestoreHabit();
  const {showSnackbar} = useSnackbar();

  function handleRestore(habit) {
    const message = translate('habits.list.restored', {name: habit.name});
    restoreHabit(habit, {onSuccess: () => showSnackbar({message})});
  }

  return (
    <Page
      title={translate('habits.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="plus"
          label={translate('habits.add')}
          onPress={() => navigation.navigate('HabitEditor')}
          testID="habits.addButton"
        />
      }
      testID="habits.page">
      {habits && (
        <VirtualList
          data={listHabitGroups({habits, deletedHabits})}
          keyExtractor={(group) => group.key}
          renderItem={({item}) => (
            <HabitGroup group={item} onRestore={handleRestore} />
          )}
          ListHeaderComponent={
            habits.length === 0 ? (
              <>
                <NoHabitsState testID="habits.noHabits" />
                <ListGap />
              </>
            ) : null
          }
          testID="habits.list"
        />
      )}
    </Page>
  );
}
