import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {AppText} from '../../components/text/AppText';
import {usePassage} from '../../data/bible';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {PassageText} from '../scripture/PassageText';
import {useOpenInBibleApp} from '../scripture/useOpenInBibleApp';

const MAX_LINE_COUNT = 8;

/** Renders the start of a passage, and the buttons that open all of it. */
export function PassageCard({osis}) {
  const navigation = useNavigation();
  const passage = usePassage(osis);
  const openInBibleApp = useOpenInBibleApp();

  return (
    <Card testID="devotional.passage">
      <PassageText
        passage={passage}
        variant="reading"
        numberOfLines={MAX_LINE_COUNT}
      />
      <AppText variant="caption">
        {translate(`scripture.bibleTranslation.${passage.translation}.name`)}
      </AppText>
      <Row isWrapping gap={SPACING.sm} style={styles.actions}>
        <Button
          label={translate('devotionals.readPassage')}
          icon="book-open-page-variant-outline"
          isCompact
          onPress={() => navigation.push('Reader', {osis})}
          style={styles.button}
          testID="devotional.readButton"
        />
        <Button
          label={translate('scripture.openInBibleApp')}
          icon="open-in-new"
          variant="tonal"
          isCompact
          onPress={() => openInBibleApp(osis)}
          style={styles.button}
          testID="devotional.bibleAppButton"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {marginTop: SPACING.xs},
  button: {flexGrow: 1, flexShrink: 1},
});
