import {memo} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {LinkedParagraphs} from '../../../components/text/LinkedParagraphs';
import {detectCrisisTopics} from '../../../logic/assistant/crisis';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {getBubbleShape} from '../../chat/thread/bubbleShape';
import {HelpCard} from '../help/HelpCard';
import {Reply} from './Reply';

/** Renders a question and its reply. `replyText` is undefined while the reply is pending. */
export const Exchange = memo(function ExchangeContent(exchange) {
  const {requestId, entryId, text, replyText} = exchange;
  const {colors} = useTheme();
  const crisisTopics = detectCrisisTopics(text);

  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <View
          style={[
            styles.bubble,
            getBubbleShape(true),
            {backgroundColor: colors.primary},
          ]}>
          <LinkedParagraphs color="onPrimary" selectable linkColor="onPrimary">
            {text}
          </LinkedParagraphs>
        </View>
        {entryId && (
          <AppText variant="caption">
            {translate('assistant.entry.sent')}
          </AppText>
        )}
      </View>
      {crisisTopics.length > 0 && <HelpCard topics={crisisTopics} />}
      {replyText ? (
        // The key resets the reply's popups when the list recycles this item.
        <Reply key={requestId} exchange={exchange} />
      ) : (
        <Card style={styles.pending}>
          <Row>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText color="onSurfaceVariant" aria-live="polite">
              {translate('assistant.waiting')}
            </AppText>
          </Row>
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  exchange: {gap: SPACING.md, paddingVertical: SPACING.sm},
  question: {alignItems: 'flex-end', gap: SPACING.xs},
  bubble: {maxWidth: '86%', paddingHorizontal: 14, paddingVertical: 10},
  pending: {alignSelf: 'flex-start'},
});
