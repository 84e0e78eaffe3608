import {LinkRow} from '../../components/lists/LinkRow';
import {translate} from '../../logic/localization/translate';
import {useSyncSummary} from './useSyncSummary';

export function SyncStatusRow() {
  const {status, icon, title} = useSyncSummary();

  return (
    <LinkRow
      routeName="SyncStatus"
      icon={icon}
      title={translate('settings.sync.title')}
      subtitle={title}
      subtitleColor={status === 'refused' ? 'accent' : undefined}
      testID="settings.sync"
    />
  );
}
