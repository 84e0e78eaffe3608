import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';
import {FieldShell} from './FieldShell';
import {PickerBox} from './PickerBox';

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
        <PickerBox
          text={valueLabel}
          hasValue={Boolean(value)}
          icon={isTime ? 'clock-outline' : 'calendar-outline'}
          isInvalid={Boolean(error)}
        />
      </DateTimePicker>
    </FieldShell>
  );
}
