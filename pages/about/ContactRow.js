import {Linking} from 'react-native';

import {ListRow} from '../../components/lists/ListRow';
import {useCopyMessage} from '../../components/useCopyMessage';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';

export function ContactRow() {
  const {supportEmail} = useServices();
  const copyMessage = useCopyMessage();

  function copyAddress() {
    copyMessage({
      message: supportEmail,
      copiedMessage: translate('about.addressCopied'),
    });
  }

  return (
    <ListRow
      icon="email-outline"
      title={translate('about.contact')}
      subtitle={supportEmail}
      role="link"
      // openURL rejects on a phone without a mail app.
      onPress={() =>
        Linking.openURL(`mailto:${supportEmail}`).catch(copyAddress)
      }
    />
  );
}
