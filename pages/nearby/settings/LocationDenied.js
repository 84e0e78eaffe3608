import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {PermissionDeniedState} from '../../../components/states/PermissionDeniedState';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';

export function LocationDenied({title, form}) {
  const {location} = useServices();

  return (
    <Page title={title} onBack={form.clearError} testID="locationDenied.page">
      <PermissionDeniedState
        icon="map-marker-off-outline"
        title={translate(
          form.isOptIn
            ? 'nearby.denied.offTitle'
            : 'nearby.denied.unchangedTitle',
        )}
        message={translate('nearby.denied.message')}
        onAction={location.openSettings}
      />
      <Button
        variant="tonal"
        label={translate('common.tryAgain')}
        onPress={form.submitForm}
      />
      {form.isOptIn && (
        <Button
          variant="text"
          label={translate('nearby.denied.keepOff')}
          onPress={form.closeForm}
        />
      )}
    </Page>
  );
}
