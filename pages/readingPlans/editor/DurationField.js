import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {
  MAX_DURATION_DAYS,
  previewPlan,
} from '../../../logic/readingPlans/planForm';
import {SPACING} from '../../../styles/metrics';

const PRESET_DURATIONS = [
  '7',
  '14',
  '30',
  '60',
  '90',
  '180',
  '365',
  '730',
  '1095',
];

/** Offers only the presets that are valid for the chosen books and weekdays. */
export function DurationField({control}) {
  const today = useToday();
  const values = useWatch({control});
  const {field} = useController({control, name: 'durationDays'});
  const options = PRESET_DURATIONS.filter((durationDays) =>
    previewPlan({...values, durationDays}, today),
  ).map((value) => ({
    value,
    label: translate(`readingPlans.editor.durations.${value}`),
  }));

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="durationDays"
        label={translate('readingPlans.editor.duration')}
        errorValues={{maxCount: MAX_DURATION_DAYS}}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        testID="planEditor.duration"
      />
      {options.length > 0 && (
        <ChipGroup
          aria-label={translate('readingPlans.editor.durationSuggestions')}
          options={options}
          value={field.value}
          onChange={field.onChange}
          testID="planEditor.presets"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
});
