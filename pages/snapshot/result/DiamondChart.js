import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {translate} from '../../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {AxisLabel} from './AxisLabel';
import {DiamondGrid} from './DiamondGrid';
import {DiamondShape} from './DiamondShape';
import {DIAMOND_HEIGHT, DIAMOND_WIDTH} from './diamondStyle';

const LABEL_COLUMN_WIDTH = 68;

function describeScores(scores, previousScores) {
  const scoreKey = previousScores
    ? 'snapshot.result.scoreWithPrevious'
    : 'snapshot.result.score';
  const descriptions = DISCIPLINES.map((discipline) =>
    translate(scoreKey, {
      discipline: translate(`disciplines.${discipline}.name`),
      score: scores[discipline],
      previousScore: previousScores?.[discipline],
    }),
  );
  return translate('snapshot.result.diamond', {
    scores: descriptions.join('. '),
  });
}

/** Renders the diamond and its labels as one image whose accessible name lists the scores. */
export function DiamondChart({scores, previousScores}) {
  const {fontScale} = useWindowDimensions();
  const columnStyle = [
    styles.labelColumn,
    {
      minWidth:
        LABEL_COLUMN_WIDTH * Math.min(fontScale, FIXED_SHAPE_FONT_SCALE),
    },
  ];
  const [top, upperRight, lowerRight, bottom, lowerLeft, upperLeft] =
    DISCIPLINES.map((discipline) => (
      <AxisLabel
        key={discipline}
        discipline={discipline}
        score={scores[discipline]}
      />
    ));

  return (
    <View
      accessible
      role="img"
      aria-label={describeScores(scores, previousScores)}
      style={styles.chart}
      testID="snapshotResult.diamond">
      {top}
      <View style={styles.middleRow}>
        <View style={columnStyle}>
          {upperLeft}
          {lowerLeft}
        </View>
        <View style={styles.plotColumn}>
          <View style={styles.plot}>
            <DiamondGrid />
            <DiamondShape scores={scores} previousScores={previousScores} />
          </View>
        </View>
        <View style={columnStyle}>
          {upperRight}
          {lowerRight}
        </View>
      </View>
      {bottom}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignSelf: 'stretch'},
  middleRow: {flexDirection: 'row', justifyContent: 'center'},
  labelColumn: {justifyContent: 'space-between', paddingVertical: SPACING.lg},
  plotColumn: {flex: 1, maxWidth: DIAMOND_WIDTH},
  plot: {width: '100%', aspectRatio: DIAMOND_WIDTH / DIAMOND_HEIGHT},
});
