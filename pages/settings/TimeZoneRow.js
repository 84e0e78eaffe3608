import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/popups/Sheet';
import {usePopup} from '../../components/popups/usePopup';
import {useDeviceTimeZone} from '../../data/localTime';
import {getTimeZoneLabel} from '../../logic/calendar/timeZoneSearch';
import {translate} from '../../logic/localization/translate';
import {useClockValue} from '../../services/useClockValue';
import {TimeZonePicker} from './TimeZonePicker';

/** Shows a time zone and opens its picker. A null `value` follows the device. */
export function TimeZoneRow({value, onChange}) {
  const picker = usePopup();
  const deviceTimeZone = useDeviceTimeZone();
  const label = useClockValue((now) =>
    getTimeZoneLabel(value ?? deviceTimeZone, now),
  );
  const title = translate('settings.timeZone.title');

  function selectTimeZone(timeZone) {
    picker.close();
    onChange(timeZone);
  }

  return (
    <>
      <ListRow
        icon="earth"
        title={title}
        subtitle={
          value ? label : translate('settings.timeZone.automaticLabel', {label})
        }
        onPress={() => picker.open()}
        testID="timeZone"
      />
      <Sheet
        isOpen={picker.isOpen}
        title={title}
        isScrollable={false}
        onClose={picker.close}
        testID="timeZone.sheet">
        <TimeZonePicker
          value={value}
          deviceTimeZone={deviceTimeZone}
          onChange={selectTimeZone}
        />
      </Sheet>
    </>
  );
}
