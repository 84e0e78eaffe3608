import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {
  formatReference,
  serializePosition,
} from '../../../logic/scripture/osis';
import {findMatchSpans} from '../../../logic/scripture/searchTerms';
import {splitAtSpans} from '../../../logic/scripture/textSegments';
import {FONT_FAMILIES} from '../../../styles/fonts';

export function VerseResult({verse, query, onOpen}) {
  const {colors} = useTheme();
  const osis = serializePosition(verse);
  const segments = splitAtSpans(verse.text, findMatchSpans(verse.text, query));
  const matchStyle = [styles.match, {backgroundColor: colors.accentContainer}];

  return (
    <Card onPress={() => onOpen(osis)} testID="bibleSearch.verse">
      <AppText variant="label" color="primary">
        {formatReference(osis)}
      </AppText>
      <AppText variant="writing">
        {segments.map(({text, span}) =>
          span ? (
            <Text
              key={span.startIndex}
              style={matchStyle}
              testID="bibleSearch.match">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  match: {fontFamily: FONT_FAMILIES.serifSemiBold},
});
