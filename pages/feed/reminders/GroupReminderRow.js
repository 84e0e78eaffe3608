import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {translate} from '../../../logic/localization/translate';
import {useFormatDue} from '../../reminders/useFormatDue';

export function GroupReminderRow({entry, ...rowProps}) {
  const formatDue = useFormatDue();
  const {title, repeat} = entry.reminder;

  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" color="accent" />}
      title={title}
      hasLinkedTitle
      subtitle={translate(`feed.reminders.schedule.${repeat}`, {
        due: formatDue(entry),
      })}
      {...rowProps}
    />
  );
}
