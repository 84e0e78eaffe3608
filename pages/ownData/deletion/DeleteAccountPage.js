import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {LinkRow} from '../../../components/lists/LinkRow';
import {ListCard} from '../../../components/lists/ListCard';
import {usePopup} from '../../../components/popups/usePopup';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {FormHeading} from '../../../components/text/FormHeading';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';
import {FactSection} from '../FactSection';
import {DeletionSheet} from './DeletionSheet';
import {HostedGroups} from './HostedGroups';
import {SubscriptionCard} from './SubscriptionCard';

const EFFECT_ICONS = {
  immediate: 'eye-off-outline',
  records: 'delete-outline',
  shared: 'forum-outline',
  subscription: 'credit-card-outline',
};

/** The delete button follows the consequences, so that a small screen cannot hide them. */
export function DeleteAccountPage() {
  const isOnline = useIsOnline();
  const confirmation = usePopup();

  return (
    <Page testID="deleteAccount.page">
      <FormHeading
        title={translate('ownData.deletion.headline')}
        message={translate('ownData.deletion.message')}
      />
      <OfflineBanner message={translate('common.offlineMessage')} />
      <SubscriptionCard />
      <ListCard>
        <LinkRow
          routeName="DataDownload"
          icon="tray-arrow-down"
          title={translate('ownData.deletion.downloadTitle')}
          subtitle={translate('ownData.deletion.downloadCaption')}
        />
      </ListCard>
      <HostedGroups />
      <FactSection textKey="ownData.deletion.effects" icons={EFFECT_ICONS} />
      <Button
        label={translate('ownData.deletion.start')}
        variant="destructive"
        isDisabled={!isOnline}
        onPress={() => confirmation.open()}
      />
      {confirmation.isOpen && <DeletionSheet onClose={confirmation.close} />}
    </Page>
  );
}
