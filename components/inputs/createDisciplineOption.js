import {translate} from '../../logic/localization/translate';
import {DISCIPLINE_ICONS} from '../../styles/disciplineIcons';

/** Returns the `ChipGroup` option of `discipline`. */
export function createDisciplineOption(discipline) {
  return {
    value: discipline,
    label: translate(`disciplines.${discipline}.shortName`),
    icon: DISCIPLINE_ICONS[discipline],
    color: discipline,
  };
}
