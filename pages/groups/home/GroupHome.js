import {Page} from '../../../components/layout/Page';
import {GroupFeed} from '../../feed/list/GroupFeed';
import {NewPostButton} from '../../feed/list/NewPostButton';
import {GroupActions} from './GroupActions';
import {GroupOverview} from './GroupOverview';

export function GroupHome({group}) {
  return (
    <Page
      actions={<GroupActions group={group} />}
      hasTabBar
      isScrollable={false}
      floatingButton={<NewPostButton groupId={group.id} />}
      testID="groupHome.page">
      <GroupFeed group={group} header={<GroupOverview group={group} />} />
    </Page>
  );
}
