import {useState} from 'react';

import {Page} from '../../../components/layout/Page';
import {useHabit} from '../../../data/habits';
import {usePrayerRequest} from '../../../data/prayerRequests';
import {createRecordId} from '../../../data/sync/recordId';
import {
  buildAnswerActivity,
  buildPostActivity,
} from '../../../logic/activity/activities';
import {MissingHabitState} from '../../habits/MissingHabitState';
import {MissingRequestPage} from '../../prayer/MissingRequestPage';
import {ProfileGate} from '../../profiles/ProfileGate';
import {ActivityForm} from './ActivityForm';
import {MilestoneEditor} from './MilestoneEditor';

/** Shares the milestone of `habitId`, the answer of `requestId`, or else a post. */
export function ActivityEditorPage({route}) {
  const {habitId, requestId} = route.params ?? {};
  const {data: habit} = useHabit(habitId);
  const {data: request, isPending} = usePrayerRequest(requestId);
  // Fixed at opening, so that a retry cannot post twice.
  const [postId] = useState(() => createRecordId());

  function renderEditor() {
    if (habitId) {
      return habit ? (
        <MilestoneEditor habit={habit} />
      ) : (
        <Page>{habit === null && <MissingHabitState />}</Page>
      );
    }
    if (requestId) {
      return request?.answeredAt ? (
        <ActivityForm activity={buildAnswerActivity(request)} />
      ) : (
        <MissingRequestPage isLoading={isPending} />
      );
    }
    return <ActivityForm activity={buildPostActivity(postId)} />;
  }

  return <ProfileGate>{renderEditor()}</ProfileGate>;
}
