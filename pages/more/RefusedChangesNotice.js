import {useNavigation} from '@react-navigation/native';

import {Notice} from '../../components/states/Notice';
import {translate} from '../../logic/localization/translate';
import {useSyncSummary} from '../settings/useSyncSummary';

/** Links to the sync page while the server refuses a change. */
export function RefusedChangesNotice() {
  const navigation = useNavigation();
  const {status, icon, title} = useSyncSummary();
  if (status !== 'refused') {
    return null;
  }

  return (
    <Notice
      icon={icon}
      message={title}
      actionLabel={translate('more.reviewChanges')}
      onAction={() => navigation.navigate('SyncStatus')}
    />
  );
}
