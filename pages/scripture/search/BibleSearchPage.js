import {useState} from 'react';
import {useDebounce} from 'use-debounce';

import {SearchField} from '../../../components/inputs/SearchField';
import {Page} from '../../../components/layout/Page';
import {translate} from '../../../logic/localization/translate';
import {MAX_QUERY_LENGTH} from '../../../logic/scripture/search';
import {BAR_FONT_SCALE} from '../../../styles/metrics';
import {SearchIntroduction} from './SearchIntroduction';
import {SearchResults} from './SearchResults';

const DEBOUNCE_MS = 250;

/** A keystroke renders only the field; the search runs once typing pauses. */
export function BibleSearchPage() {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS);

  return (
    <Page
      isScrollable={false}
      headerContent={
        <SearchField
          label={translate('scripture.search.title')}
          placeholder={translate('scripture.search.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          autoFocus
        />
      }
      testID="bibleSearch.page">
      {query ? (
        <SearchResults query={query} />
      ) : (
        <SearchIntroduction onSelect={setText} />
      )}
    </Page>
  );
}
