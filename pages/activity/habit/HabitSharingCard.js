import {useNavigation} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {useUserField} from '../../../data/users';
import {getMilestone} from '../../../logic/activity/activities';
import {translate} from '../../../logic/localization/translate';

/** Renders the ways to share `habit`, on its detail page. */
export function HabitSharingCard({habit, streakLength = 0}) {
  const navigation = useNavigation();
  const milestone = useUserField('hidesStreaks')
    ? null
    : getMilestone(streakLength);
  const params = {habitId: habit.id};

  return (
    <ListCard>
      {milestone && (
        <ListRow
          icon="flag-variant-outline"
          title={translate('activity.shareMilestone', {count: milestone})}
          subtitle={translate('activity.shareHint')}
          onPress={() => navigation.navigate('ActivityEditor', params)}
          testID="habitDetail.shareMilestoneRow"
        />
      )}
      <ListRow
        icon="account-eye-outline"
        title={translate('activity.habit.show')}
        subtitle={translate('activity.habit.showHint')}
        onPress={() => navigation.navigate('HabitSharing', params)}
        testID="habitDetail.sharingRow"
      />
    </ListCard>
  );
}
