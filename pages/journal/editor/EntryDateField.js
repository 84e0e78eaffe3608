import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useFormatters} from '../../../services/useFormatters';
import {SPACING, TOUCH_TARGET} from '../../../styles/metrics';

const MINIMUM_DATE = '1900-01-01';

export function EntryDateField({date, onChange}) {
  const {DateTimePicker} = useServices();
  const {formatDate} = useFormatters();
  const today = useToday();

  return (
    <View style={styles.container}>
      <DateTimePicker
        mode="date"
        value={date}
        minimumDate={MINIMUM_DATE}
        maximumDate={today}
        onChange={onChange}
        accessibilityLabel={translate('common.labelWithValue', {
          label: translate('journal.editor.date'),
          value: formatDate(date),
        })}
        testID="journalEditor.dateField">
        <Row gap={SPACING.xs} style={styles.field}>
          <AppText variant="overline" color="primary">
            {formatDate(date)}
          </AppText>
          <AppIcon name="chevron-down" size={18} color="primary" />
        </Row>
      </DateTimePicker>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginBottom: -SPACING.sm},
  field: {minHeight: TOUCH_TARGET, paddingTop: SPACING.sm},
});
