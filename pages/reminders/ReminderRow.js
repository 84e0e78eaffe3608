import {memo} from 'react';

import {CheckButton} from '../../components/buttons/CheckButton';
import {extendTestID} from '../../components/extendTestID';
import {ListRow} from '../../components/lists/ListRow';
import {IconTile} from '../../components/media/IconTile';
import {PendingMarker} from '../../components/states/PendingMarker';
import {useIsAwaitingRetry} from '../../data/sync/syncHooks';
import {ReminderDetail} from './ReminderDetail';
import {useReminderCaption} from './useReminderCaption';

const PRIORITY_COLORS = {
  high: 'accent',
  normal: 'primary',
  low: 'onSurfaceVariant',
};

function getIcon({reminder, isSnoozed}) {
  if (reminder.linkType === 'prayer') {
    return 'hands-pray';
  }
  if (reminder.linkType === 'group') {
    return 'account-group-outline';
  }
  return isSnoozed ? 'bell-sleep-outline' : 'bell-outline';
}

/** Takes the fields of an entry as separate props, so that an unchanged row is not rendered again. */
export const ReminderRow = memo(function ReminderRow({
  impliedDate,
  onOpen,
  onSetDone,
  testID,
  ...entry
}) {
  const {reminder, isDone} = entry;
  const caption = useReminderCaption(entry, impliedDate);
  const isPending = useIsAwaitingRetry('reminders', reminder.id);

  return (
    <ListRow
      leading={
        <IconTile
          icon={getIcon(entry)}
          color={PRIORITY_COLORS[reminder.priority]}
        />
      }
      title={reminder.title}
      hasLinkedTitle
      subtitle={caption}
      onPress={() => onOpen(reminder.id)}
      trailing={
        <CheckButton
          isChecked={isDone}
          label={reminder.title}
          onPress={() => onSetDone(reminder.id, !isDone)}
          testID={extendTestID(testID, 'checkButton')}
        />
      }
      testID={testID}>
      <ReminderDetail reminder={reminder} />
      {isPending && <PendingMarker />}
    </ListRow>
  );
});
