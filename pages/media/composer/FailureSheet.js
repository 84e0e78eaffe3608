import {Button} from '../../../components/buttons/Button';
import {Sheet} from '../../../components/popups/Sheet';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';

/** `messages` has one entry per file that was not added. */
export function FailureSheet({messages, onClose}) {
  return (
    <Sheet
      title={translate('media.failure.title', {count: messages.length})}
      onClose={onClose}
      footer={
        <Button label={translate('media.failure.dismiss')} onPress={onClose} />
      }
      testID="attachmentFailure">
      {[...new Set(messages)].map((message) => (
        <Notice key={message} icon="information-outline" message={message} />
      ))}
      <AppText color="onSurfaceVariant">
        {translate('media.failure.message')}
      </AppText>
    </Sheet>
  );
}
