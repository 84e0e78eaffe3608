import {Page} from '../../../components/layout/Page';
import {SectionedList} from '../../../components/lists/SectionedList';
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
      <SectionedList
        sections={[{items: reactorIds}]}
        getKey={(userId) => userId}
        renderRow={(userId) => <MemberRow userId={userId} />}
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
