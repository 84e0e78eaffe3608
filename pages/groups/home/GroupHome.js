import {Page} from '../../../components/layout/Page';
import {GroupActions} from './GroupActions';
import {GroupOverview} from './GroupOverview';

export function GroupHome({group}) {
  return (
    <Page actions={<GroupActions group={group} />} testID="groupHome.page">
      <GroupOverview group={group} />
    </Page>
  );
}
