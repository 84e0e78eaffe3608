import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {translate} from '../../../logic/localization/translate';
import {listLowestDisciplines} from '../../../logic/snapshot/scores';

/** Returns why the Theme was assigned, and its discipline's change if that is an increase. */
function describeAssignment({scores, themeId}, previousResult) {
  const isTied = listLowestDisciplines(scores).length > 1;
  const reason = translate(
    isTied ? 'snapshot.result.tied' : 'snapshot.result.lowest',
    {
      discipline: translate(`disciplines.${themeId}.name`),
    },
  );
  const change = previousResult
    ? scores[themeId] - previousResult.scores[themeId]
    : 0;
  return change > 0
    ? `${reason} ${translate('snapshot.result.growth', {change})}`
    : reason;
}

/** Renders the Theme of `result`, or only its discipline when `theme` is null. */
export function ThemeCard({theme, result, previousResult, isLatest}) {
  const discipline = translate(`disciplines.${result.themeId}.name`);
  const label = translate(
    isLatest ? 'snapshot.yourTheme' : 'snapshot.result.earlierTheme',
  );

  return (
    <Card tone="hero" testID="snapshotResult.theme">
      <AppText variant="overline" color="heroAccent">
        {theme
          ? translate('snapshot.withDiscipline', {label, discipline})
          : label}
      </AppText>
      <AppText variant="display" color="onHero" role="heading" aria-level={2}>
        {theme?.name ?? discipline}
      </AppText>
      {theme && (
        <>
          <AppText variant="quote" color="onHero">
            {translate('snapshot.result.quotation', {
              verseText: theme.verseText,
            })}
          </AppText>
          <LinkedText
            variant="caption"
            color="onHeroVariant"
            linkColor="heroAccent">
            {theme.verseRef}
          </LinkedText>
        </>
      )}
      {isLatest && (
        <AppText variant="bodySmall" color="onHero">
          {describeAssignment(result, previousResult)}
        </AppText>
      )}
      {theme && (
        <LinkedText
          variant="bodySmall"
          color="onHeroVariant"
          linkColor="heroAccent">
          {theme.summary}
        </LinkedText>
      )}
    </Card>
  );
}
