import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {DateTimeField} from '../../../components/inputs/DateTimeField';
import {FieldShell} from '../../../components/inputs/FieldShell';
import {Row} from '../../../components/layout/Row';
import {useTimeZone} from '../../../data/localTime';
import {getInstant} from '../../../logic/calendar/timeZones';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {useClockValue} from '../../../services/useClockValue';
import {SPACING} from '../../../styles/metrics';

// At 100% text size. The fields stack when a row cannot hold both.
const DATE_WIDTH = 200;
const TIME_WIDTH = 134;

/** `timeZone` is the zone of the entered time, and defaults to the member's. */
export function DueFields({control, timeZone}) {
  const {field: dateField, fieldState} = useController({control, name: 'date'});
  const {field: timeField} = useController({control, name: 'time'});
  const isOneTime = useWatch({control, name: 'repeat'}) === 'once';
  const {fontScale} = useWindowDimensions();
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
          style={[styles.field, {flexBasis: DATE_WIDTH * fontScale}]}
          testID="reminderEditor.date"
        />
        <DateTimeField
          mode="time"
          label={translate('reminders.editor.time')}
          value={timeField.value}
          onChange={timeField.onChange}
          style={[styles.field, {flexBasis: TIME_WIDTH * fontScale}]}
          testID="reminderEditor.time"
        />
      </Row>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});
