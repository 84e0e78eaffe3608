import {NextReminderCard} from '../reminders/NextReminderCard';
import {PostList} from './PostList';

/** Renders the scrolling body of a group's home: `header`, the next reminder and the feed. */
export function GroupFeed({group, header}) {
  return (
    <PostList
      key={group.id}
      group={group}
      kind="post"
      header={
        <>
          {header}
          <NextReminderCard group={group} />
        </>
      }
    />
  );
}
