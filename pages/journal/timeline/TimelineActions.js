import {IconButton} from '../../../components/buttons/IconButton';
import {translate} from '../../../logic/localization/translate';
import {ExportButton} from '../../journalExport/ExportButton';

export function TimelineActions({timeline}) {
  const {isSearching, showsBookmarks} = timeline;

  return (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={translate(
          isSearching ? 'journal.timeline.closeSearch' : 'common.search',
        )}
        onPress={timeline.toggleSearch}
        testID="journal.searchButton"
      />
      <IconButton
        icon={showsBookmarks ? 'bookmark' : 'bookmark-outline'}
        variant={showsBookmarks ? 'tonal' : 'plain'}
        label={translate(
          showsBookmarks
            ? 'journal.timeline.hideBookmarks'
            : 'journal.timeline.showBookmarks',
        )}
        onPress={timeline.toggleBookmarks}
        testID="journal.bookmarksButton"
      />
      <ExportButton testID="journal.exportButton" />
    </>
  );
}
