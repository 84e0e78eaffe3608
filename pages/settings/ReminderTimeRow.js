import {ListRow} from '../../components/lists/ListRow';
import {AppIcon} from '../../components/media/AppIcon';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {useFormatters} from '../../services/useFormatters';

/** Shows the `HH:mm` time of the morning reminder and opens the system picker. */
export function ReminderTimeRow({value, onChange}) {
  const {DateTimePicker} = useServices();
  const {formatTime} = useFormatters();
  const label = translate('settings.morningReminder');
  const timeLabel = formatTime(value);

  return (
    <DateTimePicker
      mode="time"
      value={value}
      onChange={onChange}
      accessibilityLabel={translate('common.labelWithValue', {
        label,
        value: timeLabel,
      })}
      testID="reminderTime">
      <ListRow
        icon="weather-sunset-up"
        title={label}
        subtitle={timeLabel}
        indicator={<AppIcon name="chevron-right" size={22} color="outline" />}
      />
    </DateTimePicker>
  );
}
