import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useTimeZone, useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {isEntryDue} from '../../../logic/reminders/reminderList';
import {
  getSnoozeEnd,
  SNOOZE_OPTIONS,
} from '../../../logic/reminders/reminderState';
import {useServices} from '../../../services/ServicesContext';
import {SPACING} from '../../../styles/metrics';

/** Offers to postpone an `entry` that is due. Calls `onSnooze(snoozedUntil)`. */
export function SnoozeOptions({entry, onSnooze}) {
  const {clock} = useServices();
  const today = useToday();
  const timeZone = useTimeZone();
  if (!isEntryDue(entry, today)) {
    return null;
  }

  return (
    <>
      <SectionHeader title={translate('reminders.actions.snooze')} />
      <Row gap={SPACING.sm} isWrapping>
        {SNOOZE_OPTIONS.map((option) => (
          <Button
            key={option.name}
            label={translate(`reminders.snooze.${option.name}`)}
            variant="tonal"
            isCompact
            onPress={() =>
              onSnooze(
                getSnoozeEnd({
                  option,
                  occurrence: entry,
                  now: clock.getNow(),
                  timeZone,
                }),
              )
            }
            style={styles.option}
            testID={`reminderSheet.snooze.${option.name}`}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  option: {flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch'},
});
