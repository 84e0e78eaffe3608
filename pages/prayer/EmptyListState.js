import {DELETED_RETENTION_DAYS} from '@streamside/functions/domain/records';

import {EmptyState} from '../../components/states/EmptyState';
import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';

const ICONS = {
  open: 'hands-pray',
  answered: 'white-balance-sunny',
  search: 'magnify',
  archived: 'archive-outline',
  deleted: 'trash-can-outline',
};

/** Renders the empty state of the request list `listName`, a key under `prayer.empty`. */
export function EmptyListState({listName, ...stateProps}) {
  return (
    <FirstPullGate
      collection="prayerRequests"
      offlineMessage={translate('prayer.list.offline')}>
      <EmptyState
        icon={ICONS[listName]}
        title={translate(`prayer.empty.${listName}.title`)}
        message={translate(`prayer.empty.${listName}.message`, {
          days: DELETED_RETENTION_DAYS,
        })}
        testID={`prayer.empty.${listName}`}
        {...stateProps}
      />
    </FirstPullGate>
  );
}
