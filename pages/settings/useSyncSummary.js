import {usePendingEntries} from '../../data/sync/syncHooks';
import {summarizeSync} from '../../logic/account/syncStatus';
import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';

const STATUS_ICONS = {
  synced: 'cloud-check-outline',
  offline: 'cloud-off-outline',
  pending: 'cloud-sync-outline',
  refused: 'cloud-alert-outline',
};

/** Returns the sync status, its icon and text, and the refused queue entries. */
export function useSyncSummary() {
  const pendingEntries = usePendingEntries();
  const isOnline = useIsOnline();
  const {status, count} = summarizeSync({pendingEntries, isOnline});

  return {
    status,
    icon: STATUS_ICONS[status],
    title: translate(`settings.sync.${status}.title`, {count}),
    message: translate(`settings.sync.${status}.message`),
    canRetry: isOnline && count > 0,
    refusedEntries: pendingEntries.filter(({isRefused}) => isRefused),
  };
}
