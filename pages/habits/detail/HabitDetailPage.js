import {Page} from '../../../components/layout/Page';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useHabitCounts} from '../../../data/habitLogs';
import {useDeleteHabit, useHabit} from '../../../data/habits';
import {translate} from '../../../logic/localization/translate';
import {MissingHabitState} from '../MissingHabitState';
import {HabitDetail} from './HabitDetail';

export function HabitDetailPage({navigation, route}) {
  const {habitId} = route.params;
  const {data: habit} = useHabit(habitId);
  const {data: counts} = useHabitCounts(habitId);
  const {mutate: deleteHabit, isSuccess: isExiting} = useDeleteHabit();
  const {showSnackbar} = useSnackbar();

  function exitPage() {
    navigation.goBack();
    showSnackbar({message: translate('habits.actions.deleted')});
  }

  if (!habit || !counts) {
    return <Page>{habit === null && !isExiting && <MissingHabitState />}</Page>;
  }
  return (
    <HabitDetail
      habit={habit}
      counts={counts}
      onDelete={() => deleteHabit(habitId, {onSuccess: exitPage})}
    />
  );
}
