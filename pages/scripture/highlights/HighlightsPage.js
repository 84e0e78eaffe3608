import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {EmptyState} from '../../../components/states/EmptyState';
import {
  useDeleteHighlights,
  useHighlightedPassages,
  useRestoreHighlights,
} from '../../../data/highlights';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {HighlightCard} from './HighlightCard';

export function HighlightsPage({navigation}) {
  const {showSnackbar} = useSnackbar();
  const {data: highlights} = useHighlightedPassages();
  const {mutate: deleteHighlights} = useDeleteHighlights();
  const {mutate: restoreHighlights} = useRestoreHighlights();

  function removeHighlight(verseIds) {
    deleteHighlights(verseIds, {
      onSuccess: () =>
        showSnackbar({
          message: translate('scripture.highlights.removed'),
          actionLabel: translate('common.undo'),
          onAction: () => restoreHighlights(verseIds),
        }),
    });
  }

  return (
    <Page
      title={translate('scripture.highlights.title')}
      isScrollable={false}
      testID="highlights.page">
      {highlights && (
        <VirtualList
          data={highlights}
          keyExtractor={({osis}) => osis}
          renderItem={({item}) => (
            <HighlightCard highlight={item} onRemove={removeHighlight} />
          )}
          ListEmptyComponent={
            <FirstPullGate
              collection="highlights"
              offlineMessage={translate('scripture.highlights.offline')}>
              <EmptyState
                icon="marker"
                title={translate('scripture.highlights.emptyTitle')}
                message={translate('scripture.highlights.emptyMessage')}
                actionLabel={translate('scripture.highlights.openBible')}
                onAction={() =>
                  navigation.popTo('Reader', undefined, {merge: true})
                }
              />
            </FirstPullGate>
          }
        />
      )}
    </Page>
  );
}
