import {EmptyState} from '../../../components/states/EmptyState';
import {LimitReachedState} from '../../../components/states/LimitReachedState';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';

/** Explains why the list has no rows. */
export function PeopleListState({search: {query, isFiltered, clearFilters}}) {
  const textKey = isFiltered ? 'nearby.people.noMatch' : 'nearby.people.empty';

  if (query.error?.details?.reason === 'rate-limited') {
    return (
      <LimitReachedState message={getRefusalMessage(query.error, 'nearby')} />
    );
  }
  return (
    <LiveQueryGate query={query}>
      <EmptyState
        icon="map-search-outline"
        title={translate(`${textKey}.title`)}
        message={translate(`${textKey}.message`)}
        actionLabel={translate('nearby.filters.clear')}
        actionVariant="tonal"
        onAction={isFiltered ? clearFilters : undefined}
      />
    </LiveQueryGate>
  );
}
