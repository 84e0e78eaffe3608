import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {AppText} from '../../components/text/AppText';
import {LinkedText} from '../../components/text/LinkedText';
import {splitParagraphs} from '../../logic/content/paragraphs';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {DevotionalCover} from './DevotionalCover';
import {PassageCard} from './PassageCard';

export function DevotionalContent({devotional, date}) {
  const navigation = useNavigation();

  return (
    <>
      <DevotionalCover devotional={devotional} date={date} />
      {devotional.passageOsis && <PassageCard osis={devotional.passageOsis} />}
      <View style={styles.body} testID="devotional.body">
        {splitParagraphs(devotional.body).map((paragraph, index) => (
          <LinkedText key={index} variant="reading">
            {paragraph}
          </LinkedText>
        ))}
      </View>
      <Card tone="hero" testID="devotional.reflection">
        <AppText
          variant="overline"
          color="heroAccent"
          role="heading"
          aria-level={2}>
          {translate('devotionals.reflect')}
        </AppText>
        <LinkedText variant="quote" color="onHero" linkColor="heroAccent">
          {devotional.reflection}
        </LinkedText>
        <Button
          label={translate('devotionals.writeInJournal')}
          icon="feather"
          variant="heroLight"
          onPress={() =>
            navigation.navigate('JournalEditor', {devotionalId: devotional.id})
          }
          style={styles.journalButton}
          testID="devotional.journalButton"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  journalButton: {marginTop: SPACING.sm},
});
