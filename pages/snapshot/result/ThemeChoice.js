import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {createDisciplineOption} from '../../../components/inputs/createDisciplineOption';
import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {useSelectTheme} from '../../../data/snapshotResults';
import {translate} from '../../../logic/localization/translate';
import {listLowestDisciplines} from '../../../logic/snapshot/scores';

/** Renders a choice among the disciplines tied for the lowest score, or nothing without a tie. */
export function ThemeChoice({result}) {
  const {mutate: selectTheme} = useSelectTheme(result.id);
  const disciplines = listLowestDisciplines(result.scores);
  if (disciplines.length === 1) {
    return null;
  }

  return (
    <Card>
      <AppText variant="bodySmall">
        {translate('snapshot.result.tieMessage')}
      </AppText>
      <ChipGroup
        aria-label={translate('snapshot.result.tieTitle')}
        options={disciplines.map(createDisciplineOption)}
        value={result.themeId}
        onChange={selectTheme}
        tone="inset"
        testID="snapshotResult.themeChoice"
      />
    </Card>
  );
}
