import {Button} from '../../../components/buttons/Button';
import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {useRetentionEndDate} from '../../sync/useRetentionEndDate';
import {RequestPendingMarker} from '../RequestPendingMarker';

export function DeletedRequestRow({request, onRestore}) {
  const {formatDate} = useFormatters();
  const expiryDate = useRetentionEndDate(request);

  return (
    <ListCard>
      <ListRow
        title={request.title}
        hasLinkedTitle
        titleVariant="title"
        subtitle={translate('prayer.archive.keptUntil', {
          date: formatDate(expiryDate, 'monthDay'),
        })}
        trailing={
          <Button
            label={translate('prayer.archive.restore')}
            aria-label={translate('prayer.archive.restoreLabel', {
              title: request.title,
            })}
            variant="text"
            isCompact
            onPress={() => onRestore(request.id)}
            testID={`prayerArchive.request.${request.id}.restoreButton`}
          />
        }>
        <RequestPendingMarker request={request} />
      </ListRow>
    </ListCard>
  );
}
