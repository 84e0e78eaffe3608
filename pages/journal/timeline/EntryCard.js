import {useNavigation} from '@react-navigation/native';
import {listAttachments} from '@streamside/functions/domain/media';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {LinkedText} from '../../../components/text/LinkedText';
import {useIsAwaitingRetry} from '../../../data/sync/syncHooks';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {AttachmentCover} from '../../media/AttachmentCover';
import {UploadMarker} from '../../media/UploadMarker';
import {VoiceNote} from '../../media/VoiceNote';

const COVER_HEIGHT = 132;

export function EntryCard({entry}) {
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const isPending = useIsAwaitingRetry('journalEntries', entry.id);
  const attachments = listAttachments(entry.attachments);
  const voiceNotes = attachments.filter(({kind}) => kind === 'audio');
  const heading =
    entry.title.trim() || entry.promptText || formatDate(entry.date, 'full');
  const bookmarkLabel =
    entry.bookmarked && translate('journal.timeline.bookmarked');

  return (
    <Card style={styles.card} testID={`journal.entry.${entry.id}`}>
      <AppPressable
        aria-label={[heading, bookmarkLabel, entry.excerpt]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('JournalEditor', {entryId: entry.id})
        }
        style={styles.summary}
        testID={`journal.entry.${entry.id}.openButton`}>
        <AttachmentCover attachments={attachments} height={COVER_HEIGHT} />
        <View style={styles.texts}>
          <Row gap={SPACING.sm} style={styles.headingRow}>
            <LinkedText
              variant="title"
              numberOfLines={2}
              style={styles.heading}
              isInButton>
              {heading}
            </LinkedText>
            {entry.bookmarked && (
              <AppIcon name="bookmark" size={20} color="accent" />
            )}
          </Row>
          {Boolean(entry.excerpt) && (
            <LinkedText variant="writing" numberOfLines={3} isInButton>
              {entry.excerpt}
            </LinkedText>
          )}
        </View>
      </AppPressable>
      {voiceNotes.map((attachment) => (
        <VoiceNote key={attachment.id} attachment={attachment} />
      ))}
      <UploadMarker attachments={attachments} isRecordPending={isPending} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 0},
  summary: {
    marginHorizontal: -SPACING.lg,
    marginBottom: -SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  texts: {gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm},
  headingRow: {alignItems: 'flex-start'},
  heading: {flex: 1},
});
