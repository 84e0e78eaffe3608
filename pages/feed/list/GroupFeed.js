import {useGroupAnswers} from '../../../data/sharedPrayers';
import {NextReminderCard} from '../reminders/NextReminderCard';
import {PostList} from './PostList';

/** Renders the scrolling body of a group's home: `header`, the next reminder and the feed. */
export function GroupFeed({group, header}) {
  const answeredRequests = useGroupAnswers(group.id);

  return (
    <PostList
      key={group.id}
      group={group}
      kind="post"
      answeredRequests={answeredRequests}
      header={
        <>
          {header}
          <NextReminderCard group={group} />
        </>
      }
    />
  );
}
