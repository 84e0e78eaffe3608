import {MAX_SEARCH_RESULT_COUNT} from '@streamside/functions/domain/profiles';

import {ListCard} from '../../../components/lists/ListCard';
import {LimitReachedState} from '../../../components/states/LimitReachedState';
import {AppText} from '../../../components/text/AppText';
import {usePeopleSearch} from '../../../data/peopleSearch';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {SearchResultRow} from './SearchResultRow';
import {ShareLinkState} from './ShareLinkState';

export function SearchResults({text}) {
  const search = usePeopleSearch(text);
  const {data: people = [], error} = search;

  if (error?.details?.reason === 'rate-limited') {
    return <LimitReachedState message={getRefusalMessage(error, 'friends')} />;
  }
  if (people.length === 0) {
    return (
      <LiveQueryGate query={search}>
        <ShareLinkState
          title={translate('friends.search.emptyTitle')}
          message={translate('friends.search.emptyMessage')}
        />
      </LiveQueryGate>
    );
  }
  return (
    <>
      <ListCard>
        {people.map((person) => (
          <SearchResultRow key={person.userId} person={person} />
        ))}
      </ListCard>
      {people.length === MAX_SEARCH_RESULT_COUNT && (
        <AppText variant="caption" align="center">
          {translate('friends.search.truncated')}
        </AppText>
      )}
    </>
  );
}
