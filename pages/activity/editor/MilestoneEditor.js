import {Page} from '../../../components/layout/Page';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {useStreak} from '../../../data/habitLogs';
import {
  buildMilestoneActivity,
  getMilestone,
} from '../../../logic/activity/activities';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {ActivityForm} from './ActivityForm';

export function MilestoneEditor({habit}) {
  const {data: streak} = useStreak(habit);
  const milestone = streak && getMilestone(streak.length);

  if (milestone) {
    return <ActivityForm activity={buildMilestoneActivity(habit, milestone)} />;
  }
  return (
    <Page>
      {streak && (
        <FirstPullGate collection="habitLogs">
          <UnavailableState
            message={translate('activity.editor.noMilestone')}
          />
        </FirstPullGate>
      )}
    </Page>
  );
}
