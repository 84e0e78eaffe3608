import {useController} from 'react-hook-form';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {createDisciplineOption} from '../../../components/inputs/createDisciplineOption';
import {HABIT_DISCIPLINES} from '../../../logic/habits/habitForm';
import {translate} from '../../../logic/localization/translate';

export function DisciplineField({control}) {
  const {field} = useController({control, name: 'discipline'});

  return (
    <ChipGroup
      label={translate('habits.editor.discipline')}
      options={HABIT_DISCIPLINES.map(createDisciplineOption)}
      value={field.value}
      onChange={field.onChange}
      testID="habitEditor.discipline"
    />
  );
}
