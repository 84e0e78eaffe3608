import {useState} from 'react';
import {Linking} from 'react-native';

import {ListRow} from '../../../components/lists/ListRow';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';

export function HelplineRow({helpline: {id, url, phoneNumber}}) {
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <ListRow
      role="link"
      icon={phoneNumber ? 'phone-outline' : 'earth'}
      title={
        phoneNumber
          ? translate('assistant.help.call', {phoneNumber})
          : translate('assistant.help.findHelpline')
      }
      subtitle={translate(`assistant.help.helplines.${id}`)}
      onPress={() => Linking.openURL(url).catch(() => setHasFailed(true))}>
      {hasFailed && (
        <AppText variant="caption" color="error" role="alert">
          {translate('assistant.help.openFailed')}
        </AppText>
      )}
    </ListRow>
  );
}
