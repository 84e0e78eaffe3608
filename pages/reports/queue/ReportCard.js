import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {useAgeText} from '../../feed/useAgeText';
import {MemberName} from '../../profiles/MemberName';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {ReportedContent} from './ReportedContent';

export function ReportCard({report, onDecide}) {
  const {target, reportedUserId, reason, note} = report;
  const age = useAgeText(report.createdAt);

  function getButtonProps(action) {
    return {
      label: translate(`reports.decisions.${action}.confirm`),
      isCompact: true,
      onPress: () => onDecide(action),
      style: styles.button,
    };
  }

  return (
    <Card style={styles.card} testID="reportQueue.report">
      <Row gap={SPACING.xs}>
        <AppIcon name="flag" size={16} color="accent" />
        <AppText variant="overline" color="accent" style={styles.fill}>
          {translate(`reports.reasons.${reason}`)}
        </AppText>
        <AppText variant="caption">{age}</AppText>
      </Row>
      <Row>
        <ProfileAvatar userId={reportedUserId} size={40} />
        <View style={styles.fill}>
          <MemberName userId={reportedUserId} />
          <AppText variant="caption">
            {translate(`reports.kinds.${target.kind}.caption`)}
          </AppText>
        </View>
      </Row>
      <ReportedContent report={report} />
      {note !== '' && (
        <View>
          <AppText variant="noteStrong">
            {translate('reports.queue.note')}
          </AppText>
          <LinkedText variant="note" color="onSurfaceVariant">
            {note}
          </LinkedText>
        </View>
      )}
      <Row gap={SPACING.sm} isWrapping>
        <Button variant="tonal" {...getButtonProps('dismiss')} />
        <Button variant="outlined" {...getButtonProps('remove')} />
        <Button variant="text" {...getButtonProps('escalate')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingBottom: SPACING.sm},
  fill: {flex: 1},
  button: {flexGrow: 1, minWidth: '45%'},
});
