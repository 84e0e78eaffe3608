import {useState} from 'react';
import {useController} from 'react-hook-form';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {useHabits} from '../../../data/habits';
import {MAX_LIFE_AREA_LENGTH} from '../../../logic/habits/habitForm';
import {isSameLifeArea, listLifeAreas} from '../../../logic/habits/lifeAreas';
import {translate} from '../../../logic/localization/translate';

// No saved life area is empty, so this option cannot collide with one.
const NEW_LIFE_AREA = '';

/** Offers the suggested and existing life areas, or a text field for a new one. */
export function LifeAreaField({control}) {
  const {field} = useController({control, name: 'lifeArea'});
  const {data: habits = []} = useHabits();
  const [isNewArea, setIsNewArea] = useState(false);
  const lifeAreas = listLifeAreas(habits);
  const selectedOption = isNewArea
    ? NEW_LIFE_AREA
    : lifeAreas.find((lifeArea) => isSameLifeArea(lifeArea, field.value));

  function selectOption(option) {
    if (option !== selectedOption) {
      setIsNewArea(option === NEW_LIFE_AREA);
      field.onChange(option);
    }
  }

  return (
    <>
      <ChipGroup
        label={translate('habits.editor.lifeArea')}
        options={[
          ...lifeAreas.map((lifeArea) => ({value: lifeArea, label: lifeArea})),
          {
            value: NEW_LIFE_AREA,
            label: translate('habits.editor.otherLifeArea'),
            icon: 'plus',
          },
        ]}
        value={selectedOption}
        onChange={selectOption}
        testID="habitEditor.lifeArea"
      />
      {isNewArea && (
        <FormTextField
          control={control}
          name="lifeArea"
          label={translate('habits.editor.lifeAreaName')}
          errorValues={{maxLength: MAX_LIFE_AREA_LENGTH}}
          autoCapitalize="sentences"
          autoComplete="off"
          autoFocus
          returnKeyType="done"
          testID="habitEditor.lifeAreaName"
        />
      )}
    </>
  );
}
