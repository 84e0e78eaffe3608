import {useController} from 'react-hook-form';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {HABIT_DISCIPLINES} from '../../../logic/habits/habitForm';
import {translate} from '../../../logic/localization/translate';
import {DISCIPLINE_ICONS} from '../../../styles/disciplineIcons';

export function DisciplineField({control}) {
  const {field} = useController({control, name: 'discipline'});

  return (
    <ChipGroup
      label={translate('habits.editor.discipline')}
      options={HABIT_DISCIPLINES.map((discipline) => ({
        value: discipline,
        label: translate(`disciplines.${discipline}.shortName`),
        icon: DISCIPLINE_ICONS[discipline],
        color: discipline,
      }))}
      value={field.value}
      onChange={field.onChange}
      testID="habitEditor.discipline"
    />
  );
}
