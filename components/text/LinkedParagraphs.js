import {StyleSheet, View} from 'react-native';
import {splitParagraphs} from '../../logic/content/paragraphs';
import {SPACING} from '../../styles/metrics';
import {LinkedText} from './LinkedText';

/** Renders one `LinkedText` per paragraph of its string child, so each is parsed when it is reached. */
export function LinkedParagraphs({children, ...textProps}) {
  return (
    <View style={styles.paragraphs}>
      {splitParagraphs(children).map((paragraph, index) => (
        <LinkedText key={index} {...textProps}>
          {paragraph}
        </LinkedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: {gap: SPACING.lg},
});
