import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../components/lists/ListRow';
import {useGroupReports} from '../../data/reports';
import {translate} from '../../logic/localization/translate';

/** Requires a moderator of `groupId`. */
export function GroupReportsRow({groupId}) {
  const navigation = useNavigation();
  const {data: reports} = useGroupReports(groupId);

  return (
    <ListRow
      icon="flag-outline"
      title={translate('reports.queue.title')}
      value={
        reports && translate('reports.queue.count', {count: reports.length})
      }
      onPress={() => navigation.navigate('GroupReports', {groupId})}
      testID="groupSettings.reports"
    />
  );
}
