import {StyleSheet} from 'react-native';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';
import {SPACING} from '../../styles/metrics';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';
import {FieldBox} from './FieldBox';
import {FieldShell} from './FieldShell';

/** Renders a date ('YYYY-MM-DD') or time ('HH:mm') field that opens the system picker. */
export function DateTimeField({
  mode = 'date',
  label,
  value,
  placeholder = translate('common.notSet'),
  helper,
  error,
  style,
  testID,
  ...pickerProps
}) {
  const {DateTimePicker} = useServices();
  const {formatDate, formatTime} = useFormatters();
  const isTime = mode === 'time';
  const formatValue = isTime ? formatTime : (date) => formatDate(date, 'long');
  const valueLabel = value ? formatValue(value) : placeholder;

  return (
    <FieldShell
      label={label}
      helper={helper}
      error={error}
      style={style}
      testID={testID}>
      <DateTimePicker
        mode={mode}
        value={value}
        accessibilityLabel={translate('common.labelWithValue', {
          label,
          value: valueLabel,
        })}
        testID={testID}
        {...pickerProps}>
        <FieldBox isInvalid={Boolean(error)} style={styles.box}>
          <AppText
            color={value ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.value}>
            {valueLabel}
          </AppText>
          <AppIcon
            name={isTime ? 'clock-outline' : 'calendar-outline'}
            size={22}
            color="primary"
          />
        </FieldBox>
      </DateTimePicker>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  value: {flex: 1},
});
