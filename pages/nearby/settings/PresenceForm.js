import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {usePopup} from '../../../components/popups/usePopup';
import {Notice} from '../../../components/states/Notice';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {translate} from '../../../logic/localization/translate';
import {AgeField} from './AgeField';
import {LocationDenied} from './LocationDenied';
import {PresenceFields} from './PresenceFields';
import {TurnOffSheet} from './TurnOffSheet';
import {usePresenceForm} from './usePresenceForm';

export function PresenceForm({presence}) {
  const form = usePresenceForm(presence);
  const turnOffSheet = usePopup();
  const title = translate(
    form.isOptIn ? 'nearby.introduction.action' : 'nearby.settings.title',
  );
  const footer = (
    <>
      {form.errorMessage && <Notice tone="error" message={form.errorMessage} />}
      {form.isOptIn && <AgeField control={form.control} />}
      <Button
        label={translate(
          form.isOptIn ? 'nearby.settings.turnOn' : 'common.save',
        )}
        isLoading={form.isSaving}
        onPress={form.submitForm}
        testID="nearbySettings.saveButton"
      />
    </>
  );

  return (
    <>
      {form.isLocationDenied ? (
        <LocationDenied title={title} form={form} />
      ) : (
        <Page title={title} footer={footer} testID="nearbySettings.page">
          <OfflineBanner message={translate('nearby.settings.offline')} />
          <PresenceFields
            form={form}
            presence={presence}
            onTurnOff={() => turnOffSheet.open()}
          />
        </Page>
      )}
      {turnOffSheet.isOpen && (
        <TurnOffSheet
          onTurnedOff={form.closeForm}
          onClose={turnOffSheet.close}
        />
      )}
      <DiscardGuard ref={form.guardRef} hasUnsavedChanges={form.isDirty} />
    </>
  );
}
