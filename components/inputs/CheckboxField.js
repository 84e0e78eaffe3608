import {StyleSheet} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';
import {Row} from '../layout/Row';
import {CheckMark} from '../media/CheckMark';
import {AppText} from '../text/AppText';
import {FieldShell} from './FieldShell';

/** Renders a checkbox; a `label` node stays outside it so that its links are separate controls. */
export function CheckboxField({
  label,
  isChecked,
  onChange,
  error,
  testID,
  ...pressableProps
}) {
  const isPlainLabel = typeof label === 'string';
  const labelText = (
    <AppText variant="bodySmall" style={styles.fill}>
      {label}
    </AppText>
  );

  return (
    <FieldShell error={error} errorStyle={styles.error} testID={testID}>
      <Row gap={0}>
        <AppPressable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={isPlainLabel ? label : undefined}
          onPress={() => onChange(!isChecked)}
          style={[styles.touchTarget, isPlainLabel && styles.fill]}
          testID={testID}
          {...pressableProps}>
          <CheckMark isChecked={isChecked} size={24} />
          {isPlainLabel && labelText}
        </AppPressable>
        {!isPlainLabel && labelText}
      </Row>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingLeft: SPACING.xs,
  },
  fill: {flex: 1},
  // Aligns the error with the label, so that it is not read as part of the next check box.
  error: {paddingLeft: TOUCH_TARGET},
});
