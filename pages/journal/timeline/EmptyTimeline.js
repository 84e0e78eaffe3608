import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '../../../components/states/EmptyState';
import {Skeleton} from '../../../components/states/Skeleton';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';

export function EmptyTimeline({timeline}) {
  const navigation = useNavigation();

  if (timeline.isIndexing) {
    return <Skeleton />;
  }
  if (timeline.hasQuery) {
    return (
      <EmptyState
        icon="magnify"
        title={translate('journal.timeline.noResultsTitle')}
        message={translate(
          timeline.showsBookmarks
            ? 'journal.timeline.noBookmarkResultsMessage'
            : 'journal.timeline.noResultsMessage',
        )}
        actionLabel={translate('journal.timeline.searchAll')}
        actionVariant="tonal"
        onAction={
          timeline.showsBookmarks ? timeline.toggleBookmarks : undefined
        }
      />
    );
  }
  if (timeline.showsBookmarks) {
    return (
      <EmptyState
        icon="bookmark-outline"
        color="accent"
        title={translate('journal.timeline.noBookmarksTitle')}
        message={translate('journal.timeline.noBookmarksMessage')}
        actionLabel={translate('journal.timeline.showAll')}
        actionVariant="tonal"
        onAction={timeline.toggleBookmarks}
      />
    );
  }
  return (
    <FirstPullGate
      collection="journalEntries"
      offlineMessage={translate('journal.timeline.offlineMessage')}
      errorMessage={translate('journal.timeline.errorMessage')}>
      <EmptyState
        icon="feather"
        color="journaling"
        title={translate('journal.timeline.emptyTitle')}
        message={translate('journal.timeline.emptyMessage')}
        actionLabel={translate('journal.deleted.title')}
        actionVariant="text"
        onAction={
          timeline.showsDeletedLink
            ? () => navigation.navigate('JournalDeleted')
            : undefined
        }
        testID="journal.emptyState"
      />
    </FirstPullGate>
  );
}
