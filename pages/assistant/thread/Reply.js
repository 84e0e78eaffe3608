import {Fragment} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {LinkedParagraphs} from '../../../components/text/LinkedParagraphs';
import {splitReply} from '../../../logic/assistant/replySections';
import {SPACING} from '../../../styles/metrics';
import {CitationCard} from './CitationCard';
import {ReplyActions} from './ReplyActions';

export function Reply({exchange}) {
  return (
    <Card style={styles.reply} testID="assistant.reply">
      {splitReply(exchange.replyText).map(({text, citations}, index) => (
        <Fragment key={index}>
          <LinkedParagraphs selectable>{text}</LinkedParagraphs>
          {citations.map((citation) => (
            <CitationCard key={citation.label} citation={citation} />
          ))}
        </Fragment>
      ))}
      <ReplyActions exchange={exchange} />
    </Card>
  );
}

const styles = StyleSheet.create({reply: {gap: SPACING.md}});
