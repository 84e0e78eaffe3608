import {
  MAX_NAME_LENGTH,
  MIN_SEARCH_LENGTH,
} from '@streamside/functions/domain/profiles';
import {useState} from 'react';
import {useDebounce} from 'use-debounce';

import {SearchField} from '../../../components/inputs/SearchField';
import {Page} from '../../../components/layout/Page';
import {translate} from '../../../logic/localization/translate';
import {ProfileGate} from '../../profiles/ProfileGate';
import {SearchResults} from './SearchResults';
import {ShareLinkState} from './ShareLinkState';

const SEARCH_DELAY_MS = 350;

export function PeopleSearchPage() {
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), SEARCH_DELAY_MS);

  return (
    <ProfileGate>
      <Page
        title={translate('friends.search.title')}
        testID="peopleSearch.page">
        <SearchField
          label={translate('friends.search.label')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          testID="peopleSearch.field"
        />
        {searchText.length >= MIN_SEARCH_LENGTH ? (
          <SearchResults text={searchText} />
        ) : (
          <ShareLinkState
            title={translate('friends.search.hintTitle')}
            message={translate('friends.search.hint')}
          />
        )}
      </Page>
    </ProfileGate>
  );
}
