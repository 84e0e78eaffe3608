import {LinkRow} from '../../components/lists/LinkRow';
import {useUnreadInboxCount} from '../../data/inbox';
import {translate} from '../../logic/localization/translate';

export function InboxRow() {
  const count = useUnreadInboxCount();

  return (
    <LinkRow
      routeName="Inbox"
      icon="inbox-outline"
      title={translate('inbox.title')}
      value={count > 0 ? translate('inbox.unreadCount', {count}) : undefined}
      testID="more.inbox"
    />
  );
}
