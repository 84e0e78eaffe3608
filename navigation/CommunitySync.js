import {useInboxAnnouncements} from '../data/notifications/useInboxAnnouncements';
import {useProfileRefresh} from '../data/ownProfile';

/** A component of its own, so that these subscriptions do not render the navigator. */
export function CommunitySync() {
  useProfileRefresh();
  useInboxAnnouncements();
  return null;
}
