import {useNavigation} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {PendingMarker} from '../../../components/states/PendingMarker';
import {AppText} from '../../../components/text/AppText';
import {useIsAwaitingRetry} from '../../../data/sync/syncHooks';
import {useSnapshotTheme} from '../../../data/themes';
import {translate} from '../../../logic/localization/translate';
import {computeOverallScore} from '../../../logic/snapshot/scores';
import {useResultDates} from '../useResultDates';

/** Renders the date, Theme and overall score of `result`, and opens it. */
export function ResultRow({result}) {
  const navigation = useNavigation();
  const {formatRelativeDate} = useResultDates();
  const {data: theme} = useSnapshotTheme(result.themeId);
  const isAwaitingRetry = useIsAwaitingRetry('snapshotResults', result.id);
  const date = formatRelativeDate(result.takenAt);
  const score = computeOverallScore(result.scores);
  const discipline = translate(`disciplines.${result.themeId}.shortName`);
  const subtitle = theme
    ? translate('snapshot.withDiscipline', {label: theme.name, discipline})
    : discipline;

  return (
    <ListCard>
      <ListRow
        aria-label={translate('snapshot.history.rowLabel', {
          date,
          theme: subtitle,
          score,
        })}
        leading={<IconTile discipline={result.themeId} />}
        title={date}
        subtitle={subtitle}
        indicator={
          <AppText variant="subheadline" color="primary">
            {score}
          </AppText>
        }
        onPress={() =>
          navigation.navigate('SnapshotResult', {resultId: result.id})
        }
        testID={`snapshotHistory.result.${result.id}`}>
        {isAwaitingRetry && <PendingMarker />}
      </ListRow>
    </ListCard>
  );
}
