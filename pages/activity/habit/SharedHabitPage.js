import {Page} from '../../../components/layout/Page';
import {Skeleton} from '../../../components/states/Skeleton';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {useSharedHabit} from '../../../data/activities';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {EncourageButton} from '../EncourageButton';
import {SharedHabitWeeks} from './SharedHabitWeeks';

export function SharedHabitPage({route}) {
  const {ownerId, activityId} = route.params;
  const {data, error, retry} = useSharedHabit({ownerId, activityId});

  return (
    <Page
      footer={
        data &&
        !error && <EncourageButton ownerId={ownerId} activityId={activityId} />
      }
      testID="sharedHabit.page">
      {error?.details?.reason === 'activity-unavailable' ? (
        <UnavailableState message={translate('activity.habit.unavailable')} />
      ) : (
        <LiveQueryGate
          query={{data, error, retry}}
          skeleton={<Skeleton height={360} />}>
          <SharedHabitWeeks ownerId={ownerId} sharedHabit={data} />
        </LiveQueryGate>
      )}
    </Page>
  );
}
