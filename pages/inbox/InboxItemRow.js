import {useLinkTo} from '@react-navigation/native';

import {ListRow} from '../../components/lists/ListRow';
import {AppIcon} from '../../components/media/AppIcon';
import {IconTile} from '../../components/media/IconTile';
import {AppText} from '../../components/text/AppText';
import {LinkedText} from '../../components/text/LinkedText';
import {useTimeZone, useToday} from '../../data/localTime';
import {useDisplayName} from '../../data/profiles';
import {getLocalDate, getLocalTime} from '../../logic/calendar/timeZones';
import {describeInboxItem} from '../../logic/inbox/inboxItems';
import {useFormatters} from '../../services/useFormatters';
import {ProfileAvatar} from '../profiles/ProfileAvatar';

function useTimeLabel(instant) {
  const {formatDate, formatTime} = useFormatters();
  const timeZone = useTimeZone();
  const date = getLocalDate(instant, timeZone);
  return date === useToday()
    ? formatTime(getLocalTime(instant, timeZone))
    : formatDate(date, 'monthDay');
}

export function InboxItemRow({item}) {
  const {actorId, preview, path, createdAt, isUnread} = item;
  const linkTo = useLinkTo();
  const actorName = useDisplayName(actorId);
  const timeLabel = useTimeLabel(createdAt);

  return (
    <ListRow
      leading={
        actorId ? (
          <ProfileAvatar userId={actorId} />
        ) : (
          <IconTile icon="bell-outline" size={44} isRound />
        )
      }
      title={describeInboxItem(item, actorName)}
      titleVariant={isUnread ? 'bodyStrong' : 'body'}
      indicator={
        isUnread && <AppIcon name="circle" size={10} color="primary" />
      }
      hasChevron={false}
      onPress={() => linkTo(`/${path}`)}
      testID={isUnread ? 'inbox.unreadItem' : 'inbox.readItem'}>
      {Boolean(preview) && (
        <LinkedText
          variant="note"
          color="onSurfaceVariant"
          numberOfLines={2}
          isInButton>
          {preview}
        </LinkedText>
      )}
      <AppText variant="caption">{timeLabel}</AppText>
    </ListRow>
  );
}
