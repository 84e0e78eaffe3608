import {LinkRow} from '../../components/lists/LinkRow';
import {ListSection} from '../../components/lists/ListSection';
import {translate} from '../../logic/localization/translate';

export function OwnDataSection() {
  return (
    <ListSection title={translate('ownData.title')}>
      <LinkRow
        routeName="DataDownload"
        icon="tray-arrow-down"
        title={translate('ownData.download.title')}
      />
      <LinkRow
        routeName="DeleteAccount"
        icon="account-remove-outline"
        title={translate('ownData.deletion.title')}
        isDestructive
      />
    </ListSection>
  );
}
