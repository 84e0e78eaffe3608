import {useEffect, useRef} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {Page} from '../../../components/layout/Page';
import {Row} from '../../../components/layout/Row';
import {IconTile} from '../../../components/media/IconTile';
import {ProgressBar} from '../../../components/media/ProgressBar';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {
  ANSWER_VALUES,
  getStatementPosition,
  STATEMENTS,
} from '../../../logic/snapshot/statements';
import {BAR_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {AnswerOption} from './AnswerOption';
import {QuestionnaireFooter} from './QuestionnaireFooter';
import {useQuestionnaire} from './useQuestionnaire';

/** Below this window height, smaller sizes keep the five answers on screen. */
const MIN_REGULAR_HEIGHT = 780;

/** Renders one statement at a time, starting at the first that `draft` lacks. */
export function Questionnaire({draft}) {
  const questionnaire = useQuestionnaire(draft);
  const scrollRef = useRef(null);
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const {index, answer, selectAnswer} = questionnaire;
  const {discipline, textKey} = STATEMENTS[index];
  const position = getStatementPosition(index);
  const text = translate(textKey);

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
    AccessibilityInfo.announceForAccessibility(
      translate('snapshot.statement.announcement', {
        ...getStatementPosition(index),
        text,
      }),
    );
  }, [index, text]);

  return (
    <Page
      title={translate('snapshot.title')}
      leading="close"
      actions={
        <AppText
          variant="caption"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={styles.position}>
          {translate('snapshot.position', position)}
        </AppText>
      }
      footer={<QuestionnaireFooter questionnaire={questionnaire} />}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      testID="snapshot.page">
      <ProgressBar
        progress={position.number / position.total}
        label={translate('snapshot.statement.progress', position)}
      />
      <Row style={!isCompact && styles.discipline}>
        <IconTile discipline={discipline} size={isCompact ? 32 : 40} />
        <AppText variant="overline" color={discipline}>
          {translate(`disciplines.${discipline}.name`)}
        </AppText>
      </Row>
      <View style={styles.statement}>
        <AppText
          variant={isCompact ? 'subheadline' : 'statement'}
          role="heading"
          aria-level={2}>
          {text}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'bodySmall'}
          color="onSurfaceVariant">
          {translate(
            discipline === 'fasting'
              ? 'snapshot.statement.fastingHint'
              : 'snapshot.statement.hint',
          )}
        </AppText>
      </View>
      <View
        role="radiogroup"
        aria-label={text}
        style={isCompact ? styles.compactAnswers : styles.answers}>
        {ANSWER_VALUES.map((value) => (
          <AnswerOption
            key={value}
            value={value}
            isSelected={value === answer}
            isCompact={isCompact}
            onPress={() => selectAnswer(value)}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.sm},
  position: {paddingRight: SPACING.sm},
  discipline: {marginTop: SPACING.md},
  statement: {flexGrow: 1, gap: SPACING.sm},
  answers: {gap: SPACING.md},
  compactAnswers: {gap: SPACING.sm},
});
