import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {ALL} from '../../logic/content/filters';
import {translate} from '../../logic/localization/translate';
import {ChipGroup} from './ChipGroup';
import {createDisciplineOption} from './createDisciplineOption';

/** Renders the choice of one discipline or `ALL`. The chips wrap, so the selected one is always visible. */
export function DisciplineFilter(chipGroupProps) {
  return (
    <ChipGroup
      aria-label={translate('library.disciplineFilter')}
      options={[
        {value: ALL, label: translate('library.allDisciplines')},
        ...DISCIPLINES.map(createDisciplineOption),
      ]}
      {...chipGroupProps}
    />
  );
}
