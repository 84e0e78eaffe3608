import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {LinkedParagraphs} from '../../../components/text/LinkedParagraphs';
import {LinkedText} from '../../../components/text/LinkedText';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {AttachmentList} from '../../media/AttachmentList';
import {MemberAvatar} from '../../media/MemberAvatar';

/** Shows the copy that `report` keeps. Its addresses are plain text, since they can be harmful. */
export function ReportedContent({report}) {
  const {colors} = useTheme();
  const {title, text, attachments, avatarUrl} = report.content;

  return (
    <Row style={[styles.quote, {backgroundColor: colors.background}]}>
      {avatarUrl && (
        <MemberAvatar name={title} storagePath={avatarUrl} size={72} />
      )}
      <View style={styles.body}>
        {title !== '' && <LinkedText variant="bodyStrong">{title}</LinkedText>}
        {text !== '' && <LinkedParagraphs selectable>{text}</LinkedParagraphs>}
        <AttachmentList key={report.id} attachments={attachments} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  quote: {padding: SPACING.md, borderRadius: RADIUS.tile},
  body: {flex: 1, gap: SPACING.xs},
});
