import {MAP_PRECISIONS} from '@streamside/functions/domain/mapGrid';
import {
  MAP_VISIBILITIES,
  MAX_MAP_NAME_LENGTH,
} from '@streamside/functions/domain/nearby';
import {useController} from 'react-hook-form';

import {FormTextField} from '../../../components/inputs/FormTextField';
import {ListSection} from '../../../components/lists/ListSection';
import {RadioRow} from '../../../components/lists/RadioRow';
import {SwitchRow} from '../../../components/lists/SwitchRow';
import {translate} from '../../../logic/localization/translate';
import {isLocationRequired} from '../../../logic/nearby/presence';

function getOptionProps(field, value) {
  return {
    title: translate(`nearby.${field.name}.${value}.title`),
    subtitle: translate(`nearby.${field.name}.${value}.subtitle`),
    isSelected: field.value === value,
    onPress: () => field.onChange(value),
    testID: `nearbySettings.${value}`,
  };
}

export function PresenceFields({form, presence, onTurnOff}) {
  const {control, isOptIn} = form;
  const {field: visibility} = useController({control, name: 'visibility'});
  const {field: precision} = useController({control, name: 'precision'});
  const mustMovePin = isLocationRequired(presence, precision.value);
  const nameProps = {
    control,
    maxLength: MAX_MAP_NAME_LENGTH,
    autoCapitalize: 'words',
    enterKeyHint: 'done',
  };

  return (
    <>
      <ListSection title={translate('nearby.visibility.title')}>
        {!isOptIn && (
          <RadioRow
            {...getOptionProps(visibility, 'off')}
            onPress={onTurnOff}
          />
        )}
        {MAP_VISIBILITIES.map((value) => (
          <RadioRow key={value} {...getOptionProps(visibility, value)} />
        ))}
      </ListSection>
      <ListSection title={translate('nearby.precision.title')}>
        {MAP_PRECISIONS.map((value) => (
          <RadioRow key={value} {...getOptionProps(precision, value)} />
        ))}
        {!isOptIn && (
          <SwitchRow
            title={translate('nearby.settings.movePin')}
            value={form.movesPin || mustMovePin}
            isDisabled={mustMovePin}
            onChange={form.setMovesPin}
            testID="nearbySettings.movePin"
          />
        )}
      </ListSection>
      {precision.value === 'city' && (
        <FormTextField
          {...nameProps}
          name="cityName"
          label={translate('nearby.settings.city')}
          autoComplete="postal-address-locality"
          testID="nearbySettings.cityName"
        />
      )}
      <FormTextField
        {...nameProps}
        name="churchName"
        label={translate('nearby.settings.church')}
        helper={translate('nearby.settings.churchHelper')}
        autoComplete="off"
        testID="nearbySettings.churchName"
      />
    </>
  );
}
