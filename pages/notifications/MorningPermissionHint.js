import {AppText} from '../../components/text/AppText';
import {useNotificationPermission} from '../../data/notifications/permission';
import {translate} from '../../logic/localization/translate';
import {PermissionNotice} from './PermissionNotice';

/** Announces the permission prompt during onboarding, then explains a refusal. */
export function MorningPermissionHint() {
  return useNotificationPermission() === 'undetermined' ? (
    <AppText variant="caption" align="center">
      {translate('notifications.onboardingHint')}
    </AppText>
  ) : (
    <PermissionNotice />
  );
}
