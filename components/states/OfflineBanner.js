import {translate} from '../../logic/localization/translate';
import {useIsOnline} from '../../services/useIsOnline';
import {Notice} from './Notice';

/** Renders a banner only while the device is offline. */
export function OfflineBanner({
  message = translate('common.offlineBannerMessage'),
  ...noticeProps
}) {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }

  return (
    <Notice
      tone="info"
      icon="cloud-off-outline"
      title={translate('common.offlineBannerTitle')}
      message={message}
      {...noticeProps}
    />
  );
}
