import {useNavigation} from '@react-navigation/native';
import {truncateText} from '@streamside/functions/domain/truncateText';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {usePassage} from '../../../data/bible';
import {translate} from '../../../logic/localization/translate';
import {DISCIPLINE_ICONS} from '../../../styles/disciplineIcons';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {PassageExcerpt} from '../../scripture/PassageExcerpt';

// Holds the longest verse, Esther 8:9.
const MAX_TEXT_LENGTH = 550;

/** Renders a cited passage in the words of the app's Bible, or marks it as not found. */
export function CitationCard({citation: {osis, label}}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const passage = usePassage(osis);

  if (passage.status === 'missing') {
    return (
      <Notice
        icon="book-alert-outline"
        title={translate('assistant.citation.missing', {label})}
        message={
          osis
            ? passage.missingMessage
            : translate('assistant.citation.unknown')
        }
        style={styles.notice}
        testID="assistant.missingCitation"
      />
    );
  }
  return (
    <AppPressable
      role="link"
      onPress={() => navigation.push('Reader', {osis})}
      style={[styles.card, {backgroundColor: colors.background}]}
      testID="assistant.citation">
      <Row gap={SPACING.sm}>
        <AppIcon name={DISCIPLINE_ICONS.bible} size={18} color="primary" />
        <AppText variant="label" color="primary" style={styles.label}>
          {translate('assistant.citation.label', {
            label: passage.label,
            translation: translate(
              `scripture.bibleTranslation.${passage.translation}.abbreviation`,
            ),
          })}
        </AppText>
        <AppIcon name="chevron-right" size={20} color="primary" />
      </Row>
      {passage.label !== label && (
        <AppText variant="captionStrong" color="accent">
          {translate('assistant.citation.clamped', {label})}
        </AppText>
      )}
      {passage.status === 'ready' ? (
        <AppText variant="writing">
          {truncateText(passage.text, MAX_TEXT_LENGTH)}
        </AppText>
      ) : (
        <PassageExcerpt passage={passage} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.tile},
  notice: {paddingHorizontal: SPACING.md, borderRadius: RADIUS.tile},
  label: {flex: 1},
});
