import {Sheet} from '../../../components/popups/Sheet';
import {AppText} from '../../../components/text/AppText';
import {CRISIS_TOPICS} from '../../../logic/assistant/crisis';
import {translate} from '../../../logic/localization/translate';
import {HelplineList} from './HelplineList';
import {useHelplines} from './useHelplines';

export function HelpSheet({onClose}) {
  const helplines = useHelplines(CRISIS_TOPICS);

  return (
    <Sheet
      title={translate('assistant.help.open')}
      onClose={onClose}
      testID="assistant.helpSheet">
      <AppText color="onSurfaceVariant">
        {translate('assistant.help.message')}
      </AppText>
      <HelplineList helplines={helplines} />
    </Sheet>
  );
}
