import {StyleSheet} from 'react-native';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {Row} from '../layout/Row';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';

/** Marks an item that is stored locally and not yet synchronized. */
export function PendingMarker({
  icon = 'cloud-sync-outline',
  label = translate('common.pending'),
  testID,
}) {
  return (
    <Row gap={SPACING.xs} testID={testID}>
      <AppIcon name={icon} size={16} color="onSurfaceVariant" />
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
