import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {ProgressBar} from '../../../components/media/ProgressBar';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';

const MAX_SEGMENT_COUNT = 12;

/** Renders one segment per request, or a continuous bar when segments would be too narrow. */
export function SessionProgress({position, total}) {
  const {colors} = useTheme();
  const label = translate('prayer.guided.progress', {position, total});

  if (total > MAX_SEGMENT_COUNT) {
    return (
      <ProgressBar
        progress={position / total}
        label={label}
        style={styles.bar}
      />
    );
  }
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={position}
      gap={SPACING.xs}
      style={styles.bar}>
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor:
                index < position ? colors.primary : colors.primaryContainer,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {marginHorizontal: SPACING.lg, marginBottom: SPACING.xs},
  segment: {flex: 1, height: 6, borderRadius: RADIUS.pill},
});
