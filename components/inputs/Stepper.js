import {StyleSheet} from 'react-native';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {IconButton} from '../buttons/IconButton';
import {extendTestID} from '../extendTestID';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {FieldShell} from './FieldShell';

/** Renders a labeled number with buttons that change it within `min` and `max`. */
export function Stepper({
  label,
  value,
  valueLabel = value,
  onChange,
  min = 1,
  max = Infinity,
  step = 1,
  testID,
  ...shellProps
}) {
  return (
    <FieldShell testID={testID} {...shellProps}>
      <Row isWrapping gap={SPACING.sm} testID={testID}>
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
        <Row gap={SPACING.sm}>
          <IconButton
            icon="minus"
            variant="tonal"
            label={translate('common.decrease', {label})}
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
            testID={extendTestID(testID, 'decreaseButton')}
          />
          <AppText
            variant="title"
            align="center"
            aria-live="polite"
            style={styles.value}
            testID={extendTestID(testID, 'value')}>
            {valueLabel}
          </AppText>
          <IconButton
            icon="plus"
            variant="tonal"
            label={translate('common.increase', {label})}
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
            testID={extendTestID(testID, 'increaseButton')}
          />
        </Row>
      </Row>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 1, flexBasis: '20%'},
  value: {minWidth: 32},
});
