import {Button} from '../../components/buttons/Button';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/popups/Sheet';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {RefusalNotice} from '../../components/states/RefusalNotice';
import {AppText} from '../../components/text/AppText';
import {useSetAssistantConsent} from '../../data/assistant/status';
import {translate} from '../../logic/localization/translate';

const TERM_ICONS = {
  sent: 'send-outline',
  journal: 'feather',
  withheld: 'eye-off-outline',
  stored: 'history',
};

/** States what is sent and to whom, and gives or withdraws consent. */
export function ConsentSheet({
  status: {providerName, hasConsent},
  onAgreed,
  onClose,
}) {
  const {showSnackbar} = useSnackbar();
  const {mutate: setConsent, error, isPending} = useSetAssistantConsent();

  function giveConsent() {
    setConsent(
      {providerName},
      {
        onSuccess() {
          onClose();
          onAgreed?.();
        },
      },
    );
  }

  function withdrawConsent() {
    setConsent(
      {providerName: null},
      {
        onSuccess() {
          onClose();
          showSnackbar({message: translate('assistant.consent.withdrawn')});
        },
      },
    );
  }

  return (
    <Sheet
      title={translate('assistant.consent.title')}
      onClose={onClose}
      footer={
        <>
          <RefusalNotice error={error} feature="assistant" />
          {hasConsent ? (
            <Button
              variant="outlined"
              label={translate('assistant.consent.withdraw')}
              isLoading={isPending}
              onPress={withdrawConsent}
            />
          ) : (
            <>
              <Button
                label={translate(
                  onAgreed
                    ? 'assistant.consent.agreeAndSend'
                    : 'assistant.consent.agree',
                )}
                isLoading={isPending}
                onPress={giveConsent}
              />
              <Button
                variant="text"
                label={translate('assistant.consent.decline')}
                onPress={onClose}
              />
            </>
          )}
        </>
      }
      testID="assistant.consent">
      <AppText color="onSurfaceVariant">
        {translate('assistant.consent.message', {providerName})}
      </AppText>
      <ListCard>
        {Object.entries(TERM_ICONS).map(([term, icon]) => (
          <ListRow
            key={term}
            icon={icon}
            title={translate(`assistant.consent.terms.${term}.title`)}
            subtitle={translate(`assistant.consent.terms.${term}.message`)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
