import {Notice} from '../../../components/states/Notice';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';

/** Explains why the list has no rows, in a notice that fits below the map. */
export function PeopleListState({search: {query, isFiltered, clearFilters}}) {
  const textKey = isFiltered ? 'nearby.people.noMatch' : 'nearby.people.empty';

  if (query.error?.details?.reason === 'rate-limited') {
    return (
      <Notice
        icon="timer-sand"
        message={getRefusalMessage(query.error, 'nearby')}
      />
    );
  }
  return (
    <LiveQueryGate query={query}>
      <Notice
        tone="info"
        icon="map-search-outline"
        title={translate(`${textKey}.title`)}
        message={translate(`${textKey}.message`)}
        actionLabel={translate('nearby.filters.clear')}
        onAction={isFiltered ? clearFilters : undefined}
      />
    </LiveQueryGate>
  );
}
