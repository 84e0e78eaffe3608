import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

import {Page} from '../../components/layout/Page';
import {ContentCard} from '../../components/lists/ContentCard';
import {VirtualList} from '../../components/lists/VirtualList';
import {EmptyState} from '../../components/states/EmptyState';
import {useLibraryItems} from '../../data/libraryItems';
import {ALL, filterItems, parseFilter} from '../../logic/content/filters';
import {formatItemOverline, ITEM_TYPES} from '../../logic/library/items';
import {translate} from '../../logic/localization/translate';
import {LibraryFilters} from './LibraryFilters';
import {LibraryGate} from './LibraryGate';
import {PlayBadge} from './PlayBadge';

export function LibraryPage({navigation, route}) {
  const {data: items} = useLibraryItems();
  const filters = {
    discipline: parseFilter(route.params?.discipline, DISCIPLINES),
    type: parseFilter(route.params?.type, ITEM_TYPES),
  };

  function clearFilters() {
    navigation.setParams({discipline: ALL, type: ALL});
  }

  return (
    <Page
      title={translate('library.title')}
      isScrollable={false}
      testID="library.page">
      {items && (
        <VirtualList
          data={filterItems(items, filters)}
          keyExtractor={({id}) => id}
          renderItem={({item}) => (
            <ContentCard
              seed={item.id}
              badge={item.type === 'video' && <PlayBadge size={32} />}
              overline={formatItemOverline(item)}
              overlineColor={item.discipline}
              title={item.title}
              caption={item.summary}
              onPress={() =>
                navigation.navigate('LibraryItem', {itemId: item.id})
              }
              testID={`library.item.${item.id}`}
            />
          )}
          ListHeaderComponent={
            <LibraryFilters filters={filters} onChange={navigation.setParams} />
          }
          ListEmptyComponent={
            <LibraryGate>
              <EmptyState
                icon={
                  filters.type === 'video' ? 'play-box-outline' : 'bookshelf'
                }
                title={translate(`library.empty.titles.${filters.type}`)}
                message={translate('library.empty.message')}
                actionLabel={translate('library.empty.action')}
                onAction={items.length > 0 ? clearFilters : undefined}
              />
            </LibraryGate>
          }
        />
      )}
    </Page>
  );
}
