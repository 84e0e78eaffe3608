import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {useTimeZone} from '../../../data/localTime';
import {getLocalDate, getLocalTime} from '../../../logic/calendar/timeZones';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {SPACING} from '../../../styles/metrics';
import {RevisionText} from './RevisionText';

export function RevisionCard({revision, onRestore, onDelete}) {
  const {formatDate, formatTime} = useFormatters();
  const timeZone = useTimeZone();

  return (
    <Card testID="journalRevisions.revision">
      <Row style={styles.header}>
        <AppText variant="label" color="onSurfaceVariant" style={styles.time}>
          {translate('journal.revisions.writtenAt', {
            date: formatDate(getLocalDate(revision.writtenAt, timeZone)),
            time: formatTime(getLocalTime(revision.writtenAt, timeZone)),
          })}
        </AppText>
        <IconButton
          icon="delete-outline"
          color="onSurfaceVariant"
          label={translate('journal.revisions.delete')}
          onPress={onDelete}
        />
      </Row>
      <RevisionText bodyHtml={revision.bodyHtml} />
      <Button
        label={translate('journal.revisions.restore')}
        icon="history"
        variant="tonal"
        onPress={onRestore}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginVertical: -SPACING.sm, marginRight: -SPACING.sm},
  time: {flex: 1},
  button: {marginTop: SPACING.sm},
});
