import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {getDailyPrompt} from '../../../logic/journal/prompts';
import {translate} from '../../../logic/localization/translate';
import {FONT_FAMILIES} from '../../../styles/fonts';
import {SPACING} from '../../../styles/metrics';

/** Starts an entry with today's prompt, or opens the one that has it. */
export function DailyPromptCard({entries, today}) {
  const navigation = useNavigation();
  const prompt = getDailyPrompt(today);
  const entry = entries.find(
    ({date, promptId}) => date === today && promptId === prompt.id,
  );
  const params = entry ? {entryId: entry.id} : {promptId: prompt.id};

  return (
    <Card
      tone="accent"
      onPress={() => navigation.navigate('JournalEditor', params)}
      testID="journal.promptCard">
      <AppText variant="overline" color="accent">
        {translate('journal.todaysPrompt')}
      </AppText>
      <LinkedText
        variant="subheadline"
        style={styles.prompt}
        linkColor="accent"
        isInButton>
        {prompt.text}
      </LinkedText>
      <Row gap={SPACING.xs}>
        <AppText variant="noteStrong" color="accent">
          {translate(
            entry
              ? 'journal.timeline.continuePrompt'
              : 'journal.timeline.writeAboutPrompt',
          )}
        </AppText>
        <AppIcon name="arrow-right" size={16} color="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: {fontFamily: FONT_FAMILIES.serifMedium, lineHeight: 28},
});
