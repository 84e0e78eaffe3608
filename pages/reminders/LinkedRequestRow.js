import {ListRow} from '../../components/lists/ListRow';
import {usePrayerRequest} from '../../data/prayerRequests';
import {translate} from '../../logic/localization/translate';

/** Names the prayer request that a reminder is linked to. */
export function LinkedRequestRow({requestId, onPress, trailing}) {
  const {data: request} = usePrayerRequest(requestId);

  return (
    <ListRow
      icon="hands-pray"
      title={translate(
        request?.status === 'answered'
          ? 'reminders.link.answered'
          : 'reminders.link.label',
      )}
      subtitle={
        request === null ? translate('reminders.link.missing') : request?.title
      }
      onPress={request ? onPress : undefined}
      trailing={trailing}
      testID="linkedRequest"
    />
  );
}
