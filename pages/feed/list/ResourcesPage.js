import {Page} from '../../../components/layout/Page';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {translate} from '../../../logic/localization/translate';
import {GroupGate} from '../../groups/GroupGate';
import {NewPostButton} from './NewPostButton';
import {PostList} from './PostList';

export function ResourcesPage({route}) {
  const {groupId} = route.params;
  return (
    <GroupGate key={groupId} groupId={groupId}>
      {(group) => (
        <Page
          title={translate('feed.resources')}
          subtitle={group.name}
          isScrollable={false}
          floatingButton={<NewPostButton groupId={groupId} kind="resource" />}
          testID="resources.page">
          <PostList
            group={group}
            kind="resource"
            header={<OfflineBanner message={translate('feed.offlineList')} />}
          />
        </Page>
      )}
    </GroupGate>
  );
}
