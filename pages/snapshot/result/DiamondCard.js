import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {PendingMarker} from '../../../components/states/PendingMarker';
import {useIsAwaitingRetry} from '../../../data/sync/syncHooks';
import {SPACING} from '../../../styles/metrics';
import {useResultDates} from '../useResultDates';
import {DiamondChart} from './DiamondChart';
import {LegendItem} from './LegendItem';

/** Renders the diamond of `result` with its legend, overlaid with `previousResult` if given. */
export function DiamondCard({result, previousResult}) {
  const {formatRelativeDate, formatResultDate} = useResultDates();
  const isAwaitingRetry = useIsAwaitingRetry('snapshotResults', result.id);

  return (
    <Card style={styles.card}>
      <DiamondChart
        scores={result.scores}
        previousScores={previousResult?.scores}
      />
      <Row justify="center" isWrapping>
        <LegendItem label={formatRelativeDate(result.takenAt)} />
        {previousResult && (
          <LegendItem
            label={formatResultDate(previousResult.takenAt)}
            isPrevious
          />
        )}
      </Row>
      {isAwaitingRetry && <PendingMarker />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
