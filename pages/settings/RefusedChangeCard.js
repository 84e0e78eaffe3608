import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {PendingMarker} from '../../components/states/PendingMarker';
import {useChangeSummary} from '../../data/changeSummaries';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';

export function RefusedChangeCard({entry}) {
  const {formatDate} = useFormatters();
  const {data: summary} = useChangeSummary(entry);
  if (!summary) {
    return null;
  }
  const {kind, name, date} = summary;

  return (
    <ListCard>
      <ListRow
        title={translate(`settings.sync.changes.${kind}`, {
          name,
          date: date && formatDate(date, 'monthDay'),
        })}>
        <PendingMarker />
      </ListRow>
    </ListCard>
  );
}
