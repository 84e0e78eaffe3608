import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {getBook} from '../../../logic/scripture/books';
import {formatChapter} from '../../../logic/scripture/osis';
import {SPACING} from '../../../styles/metrics';

export function ChapterHeading({bookId, chapter}) {
  return (
    <View
      accessible
      role="heading"
      aria-label={formatChapter({bookId, chapter})}
      style={styles.heading}>
      <AppText variant="overline" align="center">
        {bookId === 'Ps'
          ? translate('scripture.reader.psalm')
          : getBook(bookId).name}
      </AppText>
      <AppText variant="brand" align="center">
        {chapter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg},
});
