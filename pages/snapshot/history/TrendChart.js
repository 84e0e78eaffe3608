import {DAY_MS} from '@streamside/functions/domain/durations';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useTheme} from 'react-native-paper';

import {translate} from '../../../logic/localization/translate';
import {MAX_SCORE} from '../../../logic/snapshot/scores';
import {createChartTheme} from '../../../styles/chartTheme';
import {SPACING} from '../../../styles/metrics';
import {useResultDates} from '../useResultDates';

const CHART_HEIGHT = 200;

/** With more points than this, their markers would hide the line. */
const MAX_MARKER_COUNT = 16;

/** Over a longer span, axis labels show the year instead of the day. */
const MAX_DAY_LABEL_SPAN_MS = 365 * DAY_MS;

/** Renders `points`, oldest first, as an evenly spaced line on the 0-100 scale. */
export function TrendChart({points, label, color}) {
  const theme = useTheme();
  const {formatResultDate} = useResultDates();
  const [width, setWidth] = useState(0);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  const dateStyle =
    lastPoint.takenAt - firstPoint.takenAt > MAX_DAY_LABEL_SPAN_MS
      ? 'shortMonthYear'
      : 'shortMonthDay';
  const lineColor = theme.colors[color];

  return (
    <View
      accessible
      role="img"
      aria-label={translate('snapshot.history.chart', {
        series: label,
        count: points.length,
        firstScore: firstPoint.score,
        firstDate: formatResultDate(firstPoint.takenAt),
        lastScore: lastPoint.score,
        lastDate: formatResultDate(lastPoint.takenAt),
      })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
      testID="snapshotHistory.chart">
      {width > 0 && (
        <View aria-hidden>
          <LineChart
            data={points}
            xKey="id"
            series={[{yKey: 'score', color: lineColor, strokeWidth: 2.5}]}
            width={width}
            height={CHART_HEIGHT}
            theme={createChartTheme(theme)}
            yDomain={[0, MAX_SCORE]}
            curve="monotone"
            area
            dots={
              points.length <= MAX_MARKER_COUNT && {
                radius: 5,
                fill: lineColor,
                stroke: theme.colors.surface,
              }
            }
            showHorizontalGridLines
            legend={false}
            labelStrategy="skip"
            labelMinGap={SPACING.xxl}
            formatXLabel={(_, index) =>
              formatResultDate(points[index].takenAt, dateStyle)
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
});
