import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {MAX_NAME_LENGTH} from '../../../logic/habits/habitForm';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';

function getSuggestedName(discipline) {
  return translate(`habits.suggestions.${discipline}`);
}

/** Hides the suggestions once the member types a name, so a stray tap cannot replace it. */
export function NameField({control, hasSuggestions, onSuggestion}) {
  const name = useWatch({control, name: 'name'});
  const selectedDiscipline = DISCIPLINES.find(
    (discipline) => getSuggestedName(discipline) === name,
  );
  const isOwnName = name !== '' && !selectedDiscipline;

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="name"
        label={translate('habits.editor.name')}
        placeholder={translate('habits.editor.namePlaceholder')}
        errorValues={{maxLength: MAX_NAME_LENGTH}}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
        testID="habitEditor.name"
      />
      {hasSuggestions && !isOwnName && (
        <ChipGroup
          aria-label={translate('habits.editor.suggestions')}
          options={DISCIPLINES.map((discipline) => ({
            value: discipline,
            label: getSuggestedName(discipline),
          }))}
          value={selectedDiscipline}
          onChange={(discipline) =>
            onSuggestion({name: getSuggestedName(discipline), discipline})
          }
          tone="tonal"
          isScrollable
          testID="habitEditor.suggestions"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
});
