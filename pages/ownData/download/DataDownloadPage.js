import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Page} from '../../../components/layout/Page';
import {Notice} from '../../../components/states/Notice';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {AppText} from '../../../components/text/AppText';
import {exportAccount} from '../../../data/accountExport/exportAccount';
import {useToday} from '../../../data/localTime';
import {useSession} from '../../../data/session/SessionContext';
import {useExportTask} from '../../../data/useExportTask';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useIsOnline} from '../../../services/useIsOnline';
import {FactSection} from '../FactSection';
import {DownloadSheet} from './DownloadSheet';

const CONTENT_ICONS = {
  practice: 'sprout-outline',
  writing: 'feather',
  community: 'account-group-outline',
  media: 'image-multiple-outline',
  account: 'account-outline',
};

export function DataDownloadPage() {
  const services = useServices();
  const session = useSession();
  const date = useToday();
  const isOnline = useIsOnline();
  const task = useExportTask((options) =>
    exportAccount({...options, services, session, date}),
  );

  return (
    <Page
      title={translate('ownData.download.title')}
      isBodyFocusable
      footer={
        <Button
          label={translate('ownData.download.start')}
          isDisabled={!isOnline}
          onPress={task.startExport}
        />
      }
      testID="dataDownload.page">
      <OfflineBanner message={translate('common.offlineMessage')} />
      <Card tone="hero">
        <AppText variant="headline" color="onHero">
          {translate('ownData.download.headline')}
        </AppText>
        <AppText variant="bodySmall" color="onHeroVariant">
          {translate('ownData.download.message')}
        </AppText>
      </Card>
      <FactSection textKey="ownData.download.contents" icons={CONTENT_ICONS} />
      <Notice
        icon="lock-open-outline"
        message={translate('ownData.download.caution')}
      />
      {task.status !== 'idle' && <DownloadSheet task={task} />}
    </Page>
  );
}
