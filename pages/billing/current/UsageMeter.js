import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {ProgressBar} from '../../../components/media/ProgressBar';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';

/** Renders `count` of `limit`, or only the limit while `count` is undefined. */
export function UsageMeter({label, count, limit}) {
  const isExceeded = count > limit;
  const value = translate(
    count === undefined ? 'billing.usage.limit' : 'billing.usage.value',
    {used: count, limit},
  );

  return (
    <View style={styles.meter}>
      <Row gap={0} justify="space-between" isWrapping>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText
          variant="noteStrong"
          color={isExceeded ? 'accent' : 'onSurfaceVariant'}>
          {value}
        </AppText>
      </Row>
      <ProgressBar
        progress={(count ?? 0) / limit}
        color={isExceeded ? 'accent' : 'primary'}
        label={translate('common.labelWithValue', {label, value})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: SPACING.xs},
});
