import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {DateTimeField} from '../../../components/inputs/DateTimeField';
import {FieldShell} from '../../../components/inputs/FieldShell';
import {Row} from '../../../components/layout/Row';
import {useTimeZone} from '../../../data/localTime';
import {getInstant} from '../../../logic/calendar/timeZones';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {useClockValue} from '../../../services/useClockValue';
import {SPACING} from '../../../styles/metrics';

/** `timeZone` is the zone of the entered time, and defaults to the member's. */
export function DueFields({control, timeZone}) {
  const {field: dateField, fieldState} = useController({control, name: 'date'});
  const {field: timeField} = useController({control, name: 'time'});
  const isOneTime = useWatch({control, name: 'repeat'}) === 'once';
  const memberTimeZone = useTimeZone();
  const dueInstant = getInstant({
    date: dateField.value,
    time: timeField.value,
    timeZone: timeZone ?? memberTimeZone,
  });
  const hasElapsed = useClockValue((now) => isOneTime && dueInstant <= now);

  return (
    <FieldShell
      helper={hasElapsed && translate('reminders.editor.elapsedHint')}>
      <Row gap={SPACING.sm} isWrapping style={styles.fields}>
        <DateTimeField
          label={translate(
            isOneTime ? 'reminders.editor.date' : 'reminders.editor.startDate',
          )}
          value={dateField.value}
          onChange={dateField.onChange}
          error={translateFieldError(fieldState)}
          style={styles.date}
          testID="reminderEditor.date"
        />
        <DateTimeField
          mode="time"
          label={translate('reminders.editor.time')}
          value={timeField.value}
          onChange={timeField.onChange}
          style={styles.time}
          testID="reminderEditor.time"
        />
      </Row>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  date: {flexGrow: 1, flexBasis: 200},
  time: {flexGrow: 1, flexBasis: 134},
});
