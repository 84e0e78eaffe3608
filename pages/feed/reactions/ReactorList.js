import {Page} from '../../../components/layout/Page';
import {CardSegment} from '../../../components/lists/CardSegment';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {useResponses} from '../useResponses';

export function ReactorList({post}) {
  const {reactorIds} = useResponses(post);

  return (
    <Page
      title={translate('feed.reactions.title')}
      isScrollable={false}
      testID="postReactions.page">
      <VirtualList
        data={reactorIds}
        keyExtractor={(userId) => userId}
        renderItem={({item: userId, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === reactorIds.length - 1}>
            <MemberRow userId={userId} />
          </CardSegment>
        )}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState
            icon="heart-outline"
            title={translate('feed.reactions.emptyTitle')}
            message={translate('feed.reactions.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
