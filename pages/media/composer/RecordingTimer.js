import {StyleSheet} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {formatDuration} from '../../../logic/media/duration';
import {SPACING} from '../../../styles/metrics';

export function RecordingTimer({elapsedSec, maxDurationSec}) {
  return (
    <Row role="timer" gap={SPACING.sm} justify="center">
      <AppIcon name="circle" size={12} color="recording" />
      <AppText variant="title" style={styles.time}>
        {translate('media.elapsed', {
          elapsed: formatDuration(elapsedSec),
          total: formatDuration(maxDurationSec),
        })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: {fontVariant: ['tabular-nums']},
});
