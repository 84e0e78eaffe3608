import {useNavigation} from '@react-navigation/native';
import {
  getHabitActivityId,
  PARTNER_KINDS,
} from '@streamside/functions/domain/activities';
import {useState} from 'react';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  useActivity,
  useShareActivity,
  useWithdrawActivity,
} from '../../../data/activities';
import {useFriends} from '../../../data/friends';
import {buildHabitActivity} from '../../../logic/activity/activities';
import {translate} from '../../../logic/localization/translate';

/** Holds the choice of who sees `habit`. Saving an empty choice withdraws it. */
export function useHabitSharing(habit) {
  const navigation = useNavigation();
  const {showSnackbar} = useSnackbar();
  const friendsQuery = useFriends();
  const activityQuery = useActivity(getHabitActivityId(habit.id));
  const sharing = useShareActivity();
  const withdrawal = useWithdrawActivity();
  const [editedIds, setEditedIds] = useState(null);
  const selectedIds = editedIds ?? activityQuery.data?.audienceIds ?? [];
  const mutation = selectedIds.length > 0 ? sharing : withdrawal;

  function saveSelection() {
    mutation.mutate(buildHabitActivity(habit, selectedIds), {
      onSuccess() {
        navigation.goBack();
        showSnackbar({
          message: translate('activity.habit.shown', {
            count: selectedIds.length,
          }),
        });
      },
    });
  }

  return {
    friendsQuery,
    activityQuery,
    partners:
      friendsQuery.data?.filter(({kind}) => PARTNER_KINDS.includes(kind)) ?? [],
    selectedIds,
    setSelectedIds: setEditedIds,
    isEdited: editedIds !== null,
    isSaving: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
    saveSelection,
  };
}
