import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {createDisciplineOption} from '../../../components/inputs/createDisciplineOption';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {listTrendPoints, OVERALL_SERIES} from '../../../logic/snapshot/trend';
import {useResultDates} from '../useResultDates';
import {TrendChart} from './TrendChart';

function describeChange(change, date) {
  if (change === 0) {
    return translate('snapshot.history.level', {date});
  }
  return translate(
    change > 0 ? 'snapshot.history.up' : 'snapshot.history.down',
    {
      change: Math.abs(change),
      date,
    },
  );
}

/** Renders a choice of series and its trend over `results`, which must not be empty. */
export function TrendSection({results}) {
  const [series, setSeries] = useState(OVERALL_SERIES);
  const {formatResultDate} = useResultDates();
  const options = [
    {
      value: OVERALL_SERIES,
      label: translate('snapshot.history.overall'),
      icon: 'diamond-stone',
      color: 'primary',
    },
    ...DISCIPLINES.map(createDisciplineOption),
  ];
  const {label, color} = options.find(({value}) => value === series);
  const points = listTrendPoints(results, series);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  const hasTrend = points.length > 1;

  return (
    <>
      <ChipGroup
        aria-label={translate('snapshot.history.series')}
        options={options}
        value={series}
        onChange={setSeries}
        isScrollable
        testID="snapshotHistory.series"
      />
      <Card>
        <Row>
          <AppText variant="display" color={color}>
            {lastPoint.score}
          </AppText>
          <View style={styles.titles}>
            <AppText variant="title">{label}</AppText>
            <AppText variant="caption">
              {hasTrend
                ? describeChange(
                    lastPoint.score - firstPoint.score,
                    formatResultDate(firstPoint.takenAt),
                  )
                : translate('snapshot.history.startingPoint')}
            </AppText>
          </View>
        </Row>
        <TrendChart points={points} label={label} color={color} />
        {!hasTrend && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {translate('snapshot.history.singleResult')}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
});
